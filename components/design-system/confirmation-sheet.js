import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { useAsyncAction } from './use-async-action';

/** Stays open and shows `renderError(error)` when `onConfirm` rejects. */
export function ConfirmationSheet({
    icon = 'delete',
    tone = 'danger',
    summary,
    confirmLabel,
    cancelLabel = 'Cancel',
    renderError = () => <Notice title="That did not work. Try again." />,
    onConfirm,
    onCancel,
    children,
    ...sheetProps
}) {
    const confirmation = useAsyncAction(onConfirm);

    return (
        <Sheet icon={icon} tone={tone} onClose={onCancel} {...sheetProps}>
            {summary}
            {confirmation.error && renderError(confirmation.error)}
            <Button
                label={confirmLabel}
                variant={tone === 'danger' ? 'danger' : 'primary'}
                isLocked={confirmation.isRunning}
                onPress={confirmation.runAction}
            />
            <Button
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
            />
            {children}
        </Sheet>
    );
}
