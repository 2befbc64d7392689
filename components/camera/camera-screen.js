import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActions } from '../../lib/store/store-context';
import { DarkThemeContext } from '../design-system/use-theme';
import { useRecord } from '../navigation/record-scope';
import { CameraLayout } from './camera-layout';
import { useRetake } from './use-retake';

function getRetakeProps({ photo, cancelRetake, captureReplacement }) {
    return {
        step: photo.step,
        replacedPhoto: photo,
        headerButton: { label: 'Cancel', onPress: cancelRetake },
        onBack: cancelRetake,
        onCapture: captureReplacement,
    };
}

/**
 * The camera of the guide, of extra photos and of a retake. `capture` comes
 * from usePhotoCapture and `resumeBanner` from useResumeBanner. A retake
 * replaces `stepProps` until it ends.
 */
export function CameraScreen({
    capture,
    resumeBanner,
    onRetakeEnd,
    ...stepProps
}) {
    const navigation = useNavigation();
    const record = useRecord();
    const { addPhoto, pauseReportCopies } = useActions();

    // Resizing for the report would delay the next photo.
    useEffect(
        () => pauseReportCopies(record.id),
        [pauseReportCopies, record.id],
    );

    function returnToStep() {
        navigation.setParams({ retakePhotoId: undefined });
    }

    function captureStepPhoto(viewfinder) {
        const { step } = stepProps;

        capture.capturePhoto({
            viewfinder,
            step,
            savePhoto: (picture) => addPhoto(record.id, { ...picture, step }),
        });
    }

    const retake = useRetake(capture, onRetakeEnd ?? returnToStep);
    const layoutProps = retake
        ? getRetakeProps(retake)
        : { ...stepProps, onCapture: captureStepPhoto };

    return (
        <DarkThemeContext value={true}>
            <CameraLayout
                capture={capture}
                resumeBanner={resumeBanner}
                {...layoutProps}
            />
        </DarkThemeContext>
    );
}
