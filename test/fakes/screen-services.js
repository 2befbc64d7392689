import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { BackHandler, TextInput, View } from 'react-native';
import { createFakeImage } from './image-resizer';

function createFakeCamera() {
    const camera = {
        isGranted: true,
        hasPermission: async () => camera.isGranted,
        requestPermission: async () => camera.isGranted,
        startPreview: jest.fn(({ onReady }) => onReady()),
        takePicture: jest.fn(async () => createFakeImage()),
        Viewfinder,
    };

    function Viewfinder({ ref, onReady, onError, ...props }) {
        const startPreview = useEffectEvent(() =>
            camera.startPreview({ onReady, onError }),
        );

        // As on Android, unmounting leaves a pending capture unsettled.
        async function takePicture() {
            const image = await camera.takePicture();

            return ref.current ? image : new Promise(() => {});
        }

        useImperativeHandle(ref, () => ({ takePicture }));
        useEffect(() => {
            startPreview();
        }, []);

        return <View testID="viewfinder" {...props} />;
    }

    return camera;
}

function createFakeShortcut() {
    const listeners = new Set();

    return {
        consumeLaunchAction: jest.fn(async () => false),
        triggerAction: () => listeners.forEach((listener) => listener()),

        subscribe(listener) {
            listeners.add(listener);

            return () => listeners.delete(listener);
        },
    };
}

function DatePicker({ label, value, onChange }) {
    return (
        <TextInput
            aria-label={`${label} picker`}
            value={value}
            onChangeText={onChange}
        />
    );
}

function createAsyncSpy() {
    return jest.fn(async () => {});
}

/** The services that only screens need. */
export function createFakeScreenServices() {
    return {
        appVersion: '1.2.3',
        backHandler: BackHandler,
        camera: createFakeCamera(),
        DatePicker,
        filePicker: { pickFile: jest.fn(async () => null) },
        haptics: { playTick: createAsyncSpy() },
        KeepAwake: () => <View testID="keep-awake" />,
        linking: { openSettings: createAsyncSpy(), openURL: createAsyncSpy() },
        PdfViewer: (props) => <View testID="pdf-viewer" {...props} />,
        screenReader: { announce: jest.fn() },
        sharing: { shareFile: createAsyncSpy() },
        shortcut: createFakeShortcut(),
        splashScreen: { hide: jest.fn() },
    };
}
