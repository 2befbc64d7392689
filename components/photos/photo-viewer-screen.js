import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import { formatOffset } from '../../lib/domain/offsets';
import { isCapturing } from '../../lib/domain/record';
import { useActions } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { ButtonRow } from '../design-system/button-row';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { ActionBar, Screen } from '../design-system/screen';
import { DarkThemeContext } from '../design-system/use-theme';
import { useRecord, useRecordItem } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import { useGoBack } from '../navigation/use-go-back';
import { ZoomablePhoto } from './zoomable-photo';

export function PhotoViewerScreen({ navigation, route }) {
    const record = useRecord();
    const photo = useRecordItem('photos');
    const goBack = useGoBack();
    const { deletePhoto } = useActions();
    const [openSheet, setOpenSheet] = useState(null);

    // Two camera views must never overlap, so an open camera screen is reused.
    function startRetake() {
        const params = { recordId: record.id, retakePhotoId: photo.id };
        const { cameraRouteKey } = route.params;

        if (cameraRouteKey) {
            navigation.dispatch({
                ...CommonActions.setParams(params),
                source: cameraRouteKey,
            });
            goBack();
        } else {
            navigation.replace('Retake', params);
        }
    }

    async function handleDelete() {
        await deletePhoto(photo);
        goBack();
    }

    const sheets = {
        retake: (
            <ConfirmationSheet
                icon="retake"
                tone="accent"
                title="Replace this photo?"
                message="The new photo gets its own time, and this one is deleted. To keep both, use Add more photos."
                confirmLabel="Retake photo"
                onConfirm={startRetake}
                onCancel={() => setOpenSheet(null)}
            />
        ),
        delete: (
            <ConfirmationSheet
                title="Delete this photo?"
                message="It will be removed from this phone for good."
                confirmLabel="Delete photo"
                onConfirm={handleDelete}
                onCancel={() => setOpenSheet(null)}
            />
        ),
    };

    return (
        <DarkThemeContext value={true}>
            <Screen sheet={sheets[openSheet]}>
                <ScreenHeader
                    isModal
                    title={CAPTURE_STEPS[photo.step].label}
                    subtitle={formatOffset(photo.offsetSeconds)}
                />
                <ZoomablePhoto photo={photo} />
                {!route.params.isReadOnly && (
                    <ActionBar>
                        <ButtonRow>
                            <Button
                                label="Retake"
                                icon="retake"
                                variant="secondary"
                                onPress={
                                    isCapturing(record)
                                        ? startRetake
                                        : () => setOpenSheet('retake')
                                }
                            />
                            <Button
                                label="Delete"
                                icon="delete"
                                variant="secondary"
                                tone="danger"
                                onPress={() => setOpenSheet('delete')}
                            />
                        </ButtonRow>
                    </ActionBar>
                )}
            </Screen>
        </DarkThemeContext>
    );
}
