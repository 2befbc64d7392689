import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { useRecord } from '../../components/navigation/record-scope';
import { EXTRA_STEP } from '../../lib/domain/capture-steps';
import { useControls, useFaults } from '../controls';
import {
    fetchPhoto,
    SAMPLE_PHOTO_URLS,
} from '../sample-data/sample-photo-urls';

/** The sample photo for the step that the camera screen asks for. */
function useSamplePhotoUrl() {
    const { currentStep, photos } = useRecord();
    const { retakePhotoId } = useRoute().params;
    const replacedPhoto = photos.find(({ id }) => id === retakePhotoId);

    return SAMPLE_PHOTO_URLS[replacedPhoto?.step ?? currentStep ?? EXTRA_STEP];
}

function Viewfinder({ ref, isTorchOn, zoomScale, onReady, onError }) {
    const sampleUrl = useSamplePhotoUrl();
    const isCameraBroken = useFaults((faults) => faults.isCameraBroken);
    const [chosenUrl, ...laterUrls] = useControls(
        (controls) => controls.cameraPhotoUrls,
    );
    const url = chosenUrl ?? sampleUrl;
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
            style={{ scale: zoomScale }}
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
