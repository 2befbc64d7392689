import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useControls, useFaults } from '../controls';
import {
    fetchPhoto,
    SAMPLE_PHOTO_URLS,
} from '../sample-data/sample-photo-urls';

function Viewfinder({ ref, step, isTorchOn, onReady, onError }) {
    const isCameraBroken = useFaults((faults) => faults.isCameraBroken);
    const [chosenUrl, ...laterUrls] = useControls(
        (controls) => controls.cameraPhotoUrls,
    );
    const url = chosenUrl ?? SAMPLE_PHOTO_URLS[step];
    const reportError = useEffectEvent(onError);

    useEffect(() => {
        if (isCameraBroken) {
            reportError();
        }
    }, [isCameraBroken]);

    useImperativeHandle(ref, () => ({
        takePicture() {
            useControls.setState({ cameraPhotoUrls: laterUrls });

            return fetchPhoto(url);
        },
    }));

    // A chosen file that is no image fails at the shutter, like a bad frame.
    return (
        <img
            alt=""
            src={url}
            className="viewfinder"
            data-torch={isTorchOn}
            onLoad={onReady}
            onError={onReady}
        />
    );
}

async function hasPermission() {
    return !useFaults.getState().isCameraDenied;
}

export const camera = {
    hasPermission,
    requestPermission: hasPermission,
    Viewfinder,
};
