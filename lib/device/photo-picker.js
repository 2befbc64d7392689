import {
    getPendingResultAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker';
import { parseExifDate } from '../domain/photo-import';
import { clearPhotoPickerCache } from './caches';

// Android throws for a limit above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_LIMIT = 100;

// Every other EXIF value, such as the GPS position, is dropped here.
function toPickedPhoto({ exif, height, uri, width }) {
    return {
        fileDate: parseExifDate(exif?.DateTimeOriginal),
        height,
        image: { fileUri: uri },
        width,
    };
}

async function pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        exif: true,
        mediaTypes: ['images'],
        // With these two options, the library copies each file without decoding.
        preferredAssetRepresentationMode: 'current',
        quality: 1,
        selectionLimit: Math.min(maxCount, MAX_SELECTION_LIMIT),
    });

    return (assets ?? []).map(toPickedPhoto);
}

async function recoverSelection() {
    const result = await getPendingResultAsync();

    return (result?.assets ?? []).map(toPickedPhoto);
}

export const photoPicker = {
    clearCache: clearPhotoPickerCache,
    pickPhotos,
    recoverSelection,
};
