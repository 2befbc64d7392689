import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { camera } from '../camera';

jest.mock('expo-camera', () => ({
    ...jest.requireActual('expo-camera'),
    CameraView: 'CameraView',
}));

function renderViewfinder(props) {
    const ref = createRef();
    const takePictureAsync = jest.fn();

    render(
        <camera.Viewfinder
            isTorchOn={false}
            zoomScale={1}
            onReady={() => {}}
            ref={ref}
            {...props}
        />,
        {
            createNodeMock: () => ({ takePictureAsync }),
        },
    );

    return { takePictureAsync, viewfinder: ref.current };
}

/** The formulas of the library's native modules. */
function getMagnification(zoom) {
    return Platform.OS === 'android' ? Math.max(1, zoom * 10) : 100 ** zoom;
}

describe.each([
    ['hasPermission', 'getCameraPermissionsAsync'],
    ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s', (methodName, libraryMethodName) => {
    test.each([
        [true, 'granted'],
        [false, 'denied'],
        [false, 'undetermined'],
    ])('resolves with %p for status %p', async (granted, status) => {
        jest.spyOn(Camera, libraryMethodName).mockResolvedValueOnce({
            granted,
            status,
        });

        expect(await camera[methodName]()).toBe(granted);
    });
});

describe('Viewfinder', () => {
    test.each([
        ['animateShutter', false],
        ['ratio', '4:3'],
        ['responsiveOrientationWhenOrientationLocked', true],
    ])('sets %s to %p', (propName, expected) => {
        renderViewfinder();

        expect(screen.root).toHaveProp(propName, expected);
    });

    test('leaves the torch off until the camera is ready', () => {
        renderViewfinder({ isTorchOn: true });

        expect(screen.root).toHaveProp('enableTorch', false);
    });

    test('turns the torch on once the camera is ready', () => {
        renderViewfinder({ isTorchOn: true });

        fireEvent(screen.root, 'cameraReady');

        expect(screen.root).toHaveProp('enableTorch', true);
    });

    test.each([1, 2, 10])(
        'zoomScale %d magnifies a typical lens by that factor',
        (zoomScale) => {
            renderViewfinder({ zoomScale });

            expect(getMagnification(screen.root.props.zoom)).toBeCloseTo(
                zoomScale,
            );
        },
    );

    test.each([
        [0.5, 0],
        [1000, 1],
    ])('clamps zoomScale %d to zoom %d', (zoomScale, expectedZoom) => {
        renderViewfinder({ zoomScale });

        expect(screen.root).toHaveProp('zoom', expectedZoom);
    });

    test.each([
        ['onReady', 'cameraReady'],
        ['onError', 'mountError'],
    ])('calls %s after the %s event', (propName, eventName) => {
        const handleEvent = jest.fn();
        renderViewfinder({ [propName]: handleEvent });

        fireEvent(screen.root, eventName);

        expect(handleEvent).toHaveBeenCalledTimes(1);
    });

    test('takePicture resolves with an in-memory picture', async () => {
        const pictureRef = { height: 4032, width: 3024 };
        const { takePictureAsync, viewfinder } = renderViewfinder();
        takePictureAsync.mockResolvedValue(pictureRef);

        const picture = await viewfinder.takePicture();

        expect(picture).toBe(pictureRef);
        expect(takePictureAsync).toHaveBeenCalledWith({
            maxDownsampling: 4,
            pictureRef: true,
            quality: 1,
        });
    });

    test('takePicture rejects when the library yields nothing', async () => {
        const { takePictureAsync, viewfinder } = renderViewfinder();
        takePictureAsync.mockResolvedValue(undefined);

        await expect(viewfinder.takePicture()).rejects.toThrow('PictureRef');
    });

    test('takePicture rejects after unmounting', async () => {
        const { viewfinder } = renderViewfinder();

        screen.unmount();

        await expect(viewfinder.takePicture()).rejects.toThrow('PictureRef');
    });
});
