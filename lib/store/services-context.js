import { createContext, use } from 'react';

/**
 * Everything that the app needs from its platform. Each entry point passes one
 * such object. Every member is required, and rejects on failure.
 *
 * @typedef {object} Services
 * @property {string} appVersion
 * @property {import('react-native').BackHandler} backHandler Android's Back.
 * @property {Camera} camera
 * @property {Clock} clock
 * @property {Crypto} crypto
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {FilePicker} filePicker
 * @property {FileStorage} fileStorage
 * @property {{ playTick(): Promise<void> }} haptics
 * @property {ImageResizer} imageResizer
 * @property {import('react').ComponentType} KeepAwake Keeps the display on
 *     while it is mounted.
 * @property {KeyValueStorage} keyValueStorage
 * @property {Linking} linking
 * @property {import('react').ComponentType<PdfViewerProps>} PdfViewer
 * @property {PhotoPicker} photoPicker
 * @property {Printer} printer
 * @property {Region} region
 * @property {(error: Error) => void} reportError Receives each unexpected
 *     error. It logs in a development build and does nothing in a release.
 * @property {{ announce(message: string): void }} screenReader Queues a
 *     message for VoiceOver or TalkBack.
 * @property {Sharing} sharing
 * @property {Shortcut} shortcut
 * @property {{ hide(): void }} splashScreen
 */

/**
 * @typedef {object} Clock
 * @property {() => string} getTimestamp The current time in ISO 8601, UTC.
 * @property {(timestamp?: string) => number} getUtcOffsetMinutes The offset of
 *     the phone's time zone at timestamp, by default now. Positive east of
 *     Greenwich.
 *
 * @typedef {object} Region The phone's settings, read again on each call.
 * @property {() => string | null} getRegionCode Such as 'US'.
 * @property {() => boolean} uses24HourClock
 *
 * @typedef {object} Crypto
 * @property {() => string} createId A random UUID.
 * @property {(bytes: Uint8Array) => Promise<string>} computeSha256 Resolves
 *     with lower-case hexadecimal.
 *
 * @typedef {object} KeyValueStorage
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * Paths are relative to the app's data directory, whose own path is ''. Writes
 * and moves create missing parent directories.
 *
 * @typedef {object} FileStorage
 * @property {() => Promise<void>} prepareDataDirectory Creates the data
 *     directory and excludes it from backups.
 * @property {(path: string) => string} getUri
 * @property {(path: string) => Promise<boolean>} exists For a file or a
 *     directory.
 * @property {(path: string) => Promise<string[]>} listNames The entries of a
 *     directory; empty when the directory is missing.
 * @property {(path: string) => Promise<number>} getByteCount Rejects when the
 *     file is missing.
 * @property {() => Promise<number>} getAvailableByteCount An estimate.
 * @property {(path: string) => Promise<string>} computeFileSha256 Lowercase
 *     hexadecimal. The file's bytes do not enter the JavaScript heap.
 * @property {(path: string) => Promise<Uint8Array>} readBytes
 * @property {(path: string, offset: number, byteCount: number) => Promise<Uint8Array>} readByteRange
 *     Reads only that range. Resolves with fewer bytes at the end of the file.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes
 *     Creates or replaces a file. Not atomic.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendBytes
 *     Creates the file when it is missing.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} move
 *     Renames a file or a directory atomically. Rejects when targetPath exists.
 * @property {(path: string) => Promise<void>} remove Recursive. Resolves when
 *     the path is missing.
 * @property {() => Promise<void>} clearCaches Removes the copies that the
 *     native libraries and system dialogs keep outside the data directory.
 */

/**
 * @typedef {object} FilePicker
 * @property {(mimeTypes: string[]) => Promise<PickedFile | null>} pickFile
 *     Resolves with null when the user cancels.
 *
 * @typedef {object} PickedFile
 * @property {number} byteCount 0 when the file's provider does not state it.
 * @property {(path: string) => Promise<void>} copyTo Copies it into the data
 *     directory. Rejects with StorageReadError or StorageWriteError.
 * @property {() => Promise<void>} release Removes the picker's own copy, if
 *     any, and never the user's file.
 */

/**
 * @typedef {object} Camera
 * @property {() => Promise<boolean>} hasPermission
 * @property {() => Promise<boolean>} requestPermission
 * @property {import('react').ComponentType<ViewfinderProps>} Viewfinder Fills
 *     its parent.
 *
 * @typedef {object} ViewfinderProps
 * @property {import('react').Ref<{ takePicture(): Promise<object> }>} ref
 *     takePicture resolves with an opaque image for ImageResizer.
 * @property {number} zoomScale From 1 to 10. It approximates the
 *     magnification, which differs by phone.
 * @property {boolean} isTorchOn
 * @property {() => void} onReady
 * @property {() => void} onError
 *
 * @typedef {object} ImageResizer
 * @property {(request: ResizeRequest) => Promise<{ width: number, height: number }>} saveJpeg
 *     Writes an upright JPEG without the source's metadata, never enlarged.
 *     Rejects with ImageDecodeError when the source is at fault. A full disk
 *     can resolve with a truncated file.
 *
 * @typedef {object} ResizeRequest
 * @property {object | string} source A camera image, which the call releases,
 *     a picked photo's image, or the path of a stored file.
 * @property {string} outputPath
 * @property {number} maxLongEdge In pixels.
 * @property {number} quality From 0 to 1.
 */

/**
 * @typedef {object} PhotoPicker The system's picker, which needs no permission.
 * @property {(maxCount: number) => Promise<PickedPhoto[]>} pickPhotos Resolves
 *     with none when the user cancels. One unreadable file can reject it, and
 *     it may never settle when Android destroys the activity.
 * @property {() => Promise<PickedPhoto[]>} recoverSelection Resolves, once, with
 *     a selection that was made while the activity was destroyed.
 * @property {() => Promise<void>} clearCache Removes the picker's copies.
 *
 * @typedef {object} PickedPhoto
 * @property {object} image An opaque image for ImageResizer.
 * @property {number} width In pixels; not positive for an unreadable file.
 * @property {number} height
 * @property {string | null} fileDate The local time in the file's metadata.
 */

/**
 * @typedef {object} Printer
 * @property {(request: PdfRequest) => Promise<Uint8Array>} renderPdf
 * @property {(path: string) => Promise<void>} printFile Opens the print
 *     dialog. Resolves when the user cancels.
 *
 * @typedef {object} PdfRequest Lengths are in points, and match the HTML's
 *     `@page` rule.
 * @property {string} html
 * @property {number} width
 * @property {number} height
 *
 * @typedef {object} PdfViewerProps The viewer fills its parent.
 * @property {string} uri
 * @property {() => void} onError
 *
 * @typedef {object} Sharing
 * @property {(path: string, mimeType: string) => Promise<void>} shareFile
 *     Opens the share sheet. Resolves when the user cancels.
 */

/**
 * @typedef {object} Linking
 * @property {(url: string) => Promise<void>} openURL
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} Shortcut The "Start accident record" icon action.
 * @property {() => Promise<boolean>} consumeLaunchAction Resolves with true,
 *     once, when the action launched the app.
 * @property {(listener: () => void) => () => void} subscribe Reports the
 *     action while the app is open. Returns the unsubscribe function.
 *
 * @typedef {object} DatePickerProps The picker is open while it is mounted:
 *     inline on iOS, as a dialog on Android.
 * @property {'date' | 'time'} mode
 * @property {string} label
 * @property {string} value 'YYYY-MM-DD' or 'HH:MM', in no time zone.
 * @property {(value: string) => void} onChange An inline picker also reports its
 *     initial value.
 * @property {() => void} onClose Called when a dialog closes.
 * @property {(error: Error) => void} onError Called when a dialog cannot open.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
    return use(ServicesContext);
}
