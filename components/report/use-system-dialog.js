import { waitForTimeout } from '../../lib/domain/event-loop';
import { useAsyncAction } from '../design-system/use-async-action';
import { openSystemDialog } from '../navigation/open-system-dialog';

const DIALOG_OPENING_MS = 600;

/**
 * Android resolves before its dialog is visible, so `isRunning` stays true for
 * at least DIALOG_OPENING_MS.
 */
export function useSystemDialog(openDialog) {
    return useAsyncAction(() =>
        Promise.all([
            openSystemDialog(openDialog),
            waitForTimeout(DIALOG_OPENING_MS),
        ]),
    );
}
