import {
    StorageTimeoutError,
    StorageWriteError,
} from '../../lib/domain/errors';
import { Notice } from '../design-system/notice';

function getTitle(error) {
    if (error instanceof StorageWriteError) {
        return 'Not saved — free some space';
    }

    if (error instanceof StorageTimeoutError) {
        return 'Not saved — the phone took too long. Try again.';
    }

    return 'Not saved — try again';
}

export function SaveErrorNotice({ error, message }) {
    return <Notice title={getTitle(error)} message={message} />;
}
