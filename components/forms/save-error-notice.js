import { UnreadableValueError } from '../../lib/domain/errors';
import { Notice } from '../design-system/notice';

export const SAVE_ERROR_TITLE = 'Not saved — free some space';

export function SaveErrorNotice({ error }) {
    if (error instanceof UnreadableValueError) {
        return (
            <Notice
                title="Not saved"
                message="What you saved before could not be opened, and is being kept. Restart or update Scenekeep."
            />
        );
    }

    return <Notice title={SAVE_ERROR_TITLE} />;
}
