import { hasAnswersOrPhotos } from '../../lib/domain/record';
import { useActions } from '../../lib/store/store-context';
import { LinkButton } from '../design-system/button';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { Notice } from '../design-system/notice';
import { useAsyncAction } from '../design-system/use-async-action';
import { useRecord } from '../navigation/record-scope';
import { useGoBack } from '../navigation/use-go-back';

export function ExitSheet({ onFinish, onCancel }) {
    const goBack = useGoBack();
    const record = useRecord();
    const { deleteRecord } = useActions();
    const isEmpty = !hasAnswersOrPhotos(record);

    const discard = useAsyncAction(async () => {
        await deleteRecord(record.id);
        goBack();
    });

    return (
        <ConfirmationSheet
            icon="finish"
            tone="accent"
            title="Finish the guide?"
            message={
                isEmpty
                    ? 'Nothing is recorded yet. You can keep this record for later or discard it.'
                    : 'What you recorded is kept. You can add photos and details later.'
            }
            confirmLabel="Finish now"
            cancelLabel="Keep going"
            onConfirm={onFinish}
            onCancel={onCancel}
        >
            {discard.error && <Notice title="Not discarded. Try again." />}
            {isEmpty && (
                <LinkButton
                    label="Discard record"
                    tone="danger"
                    onPress={discard.runAction}
                />
            )}
        </ConfirmationSheet>
    );
}
