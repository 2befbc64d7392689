import { CommonActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { getPhotoLabel, isImported } from '../../lib/domain/photo-subjects';
import { getListedPhotos } from '../../lib/domain/photos';
import { isCapturing } from '../../lib/domain/record';
import { useActions } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { ButtonRow } from '../design-system/button-row';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { ActionBar, Screen } from '../design-system/screen';
import { DarkThemeContext } from '../design-system/use-theme';
import { useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import { useGoBack } from '../navigation/use-go-back';
import { PhotoGallery } from './photo-gallery';
import { PhotoPager } from './photo-pager';
import { usePhotoTimeFormat } from './use-photo-time-format';

export function PhotoViewerScreen({ navigation, route }) {
    const record = useRecord();
    const formatPhotoTime = usePhotoTimeFormat();
    const goBack = useGoBack();
    const { deletePhoto } = useActions();
    const [openSheet, setOpenSheet] = useState(null);
    const galleryRef = useRef(null);
    // A snapshot, so that a late save cannot put another photo at `index`.
    const [photos] = useState(() => getListedPhotos(record));
    const [index, setIndex] = useState(() =>
        photos.findIndex(({ id }) => id === route.params.itemId),
    );
    const photo = photos[index];

    function showPhoto(photoIndex) {
        galleryRef.current.setIndex(photoIndex);
    }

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

    const retakeButton = (
        <Button
            label="Retake"
            icon="retake"
            variant="secondary"
            onPress={
                isCapturing(record) ? startRetake : () => setOpenSheet('retake')
            }
        />
    );
    const deleteButton = (
        <Button
            label="Delete"
            icon="delete"
            variant="secondary"
            tone="danger"
            onPress={() => setOpenSheet('delete')}
        />
    );

    return (
        <DarkThemeContext value={true}>
            <Screen sheet={sheets[openSheet]}>
                <ScreenHeader
                    isModal
                    title={getPhotoLabel(photo)}
                    subtitle={formatPhotoTime(photo)}
                />
                <PhotoGallery
                    ref={galleryRef}
                    photos={photos}
                    index={index}
                    onIndexChange={setIndex}
                />
                <ActionBar>
                    <PhotoPager
                        photos={photos}
                        index={index}
                        onSelectIndex={showPhoto}
                    />
                    {!route.params.isReadOnly &&
                        (isImported(photo) ? (
                            deleteButton
                        ) : (
                            <ButtonRow>
                                {retakeButton}
                                {deleteButton}
                            </ButtonRow>
                        ))}
                </ActionBar>
            </Screen>
        </DarkThemeContext>
    );
}
