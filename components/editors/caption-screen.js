import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import {
    MAX_CAPTION_LENGTH,
    PHOTO_LABELS,
    photoFormSchema,
} from '../../lib/domain/photo';
import { useActions } from '../../lib/store/store-context';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { ToggleField } from '../forms/toggle-field';
import { useRecordItem } from '../navigation/record-scope';

export function CaptionScreen() {
    const photo = useRecordItem('photos');
    const { saveListItem } = useActions();

    return (
        <FormScreen
            title={CAPTURE_STEPS[photo.step].label}
            schema={photoFormSchema}
            defaultValues={photo}
            referencePhotos={[photo]}
            onSave={(values) => saveListItem('photos', photo, values)}
        >
            <TextField
                name="caption"
                label={PHOTO_LABELS.caption}
                type="sentence"
                maxLength={MAX_CAPTION_LENGTH}
            />
            <ToggleField
                name="isExcluded"
                label={PHOTO_LABELS.isExcluded}
                description="The photo stays on this phone. The report says how many were left out."
            />
        </FormScreen>
    );
}
