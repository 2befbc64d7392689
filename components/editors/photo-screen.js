import {
    MAX_CAPTION_LENGTH,
    PHOTO_LABELS,
    photoFormSchema,
} from '../../lib/domain/photo';
import {
    getPhotoLabel,
    SUBJECT_CHOICES,
} from '../../lib/domain/photo-subjects';
import { formatPhotoNumber } from '../../lib/domain/photos';
import { useActions } from '../../lib/store/store-context';
import { useIsShortScreen } from '../design-system/screen';
import { ChoiceField } from '../forms/choice-field';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { ToggleField } from '../forms/toggle-field';
import { useRetainedValue } from '../navigation/use-retained-value';
import { useListedPhotos } from '../photos/use-listed-photos';

export function PhotoScreen({ route }) {
    const photo = useRetainedValue(
        useListedPhotos().find(({ id }) => id === route.params.itemId),
    );
    const { saveListItem } = useActions();
    // On a short screen, the subjects would push the caption out of view.
    const isCaptionFirst = useIsShortScreen();
    const subjectField = (
        <ChoiceField
            name="subject"
            label={PHOTO_LABELS.subject}
            choices={SUBJECT_CHOICES}
            fallbackValue={photo.step}
        />
    );

    return (
        <FormScreen
            title={
                photo.isExcluded
                    ? getPhotoLabel(photo)
                    : formatPhotoNumber(photo)
            }
            schema={photoFormSchema}
            defaultValues={photo}
            referencePhotos={[photo]}
            onSave={(values) => saveListItem('photos', photo, values)}
        >
            {!isCaptionFirst && subjectField}
            <TextField
                name="caption"
                label={PHOTO_LABELS.caption}
                type="sentence"
                maxLength={MAX_CAPTION_LENGTH}
            />
            {isCaptionFirst && subjectField}
            <ToggleField
                name="isExcluded"
                label={PHOTO_LABELS.isExcluded}
                description="The photo stays in this record. The report says how many were left out."
            />
        </FormScreen>
    );
}
