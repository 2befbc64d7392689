import { SystemDialogError } from '../../lib/domain/errors';

/** `callService` opens the dialer, the system settings or a system dialog. */
export async function openSystemDialog(callService) {
    try {
        return await callService();
    } catch (cause) {
        throw new SystemDialogError('The system refused to open the dialog', {
            cause,
        });
    }
}
