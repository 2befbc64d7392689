import { useActions } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { useAsyncAction } from '../design-system/use-async-action';

/** Messages by read status. */
export const READ_FAILURE_MESSAGES = {
    damaged: 'What was saved is damaged. Enter it again.',
    newer_version:
        'Nothing was deleted. Update Scenekeep to the latest version.',
    read_failed: "Nothing was deleted. The phone's storage could not be read.",
};

export function RetryReadsButton(buttonProps) {
    const { retryFailedReads } = useActions();
    const retry = useAsyncAction(retryFailedReads);

    return (
        <Button
            label="Try again"
            icon="retry"
            isDisabled={retry.isRunning}
            onPress={retry.runAction}
            {...buttonProps}
        />
    );
}
