import { ActionNotice } from '../design-system/action-notice';
import { LinkButton } from '../design-system/button';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { Notice } from '../design-system/notice';
import { Text } from '../design-system/text';
import { useRequestConfirmation } from './confirmation-context';

export const DRAFT_TITLE = 'Unsaved changes';
export const IN_MEMORY_DRAFT_MESSAGE =
    'Changes last only while Scenekeep is open.';

const DISCARD_CONFIRMATION = {
    icon: 'draft',
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
};

export function KeepDraftButton({ onPress }) {
    return <LinkButton label="Go back and finish later" onPress={onPress} />;
}

// Not a Notice, which would leave no space for the field above the keyboard.
function InMemoryDraftWarning() {
    return (
        <Text variant="smallStrong" tone="danger" isCentered>
            {IN_MEMORY_DRAFT_MESSAGE}
        </Text>
    );
}

export function PendingChangesNotice({
    isWaitingToLeave,
    hasDraftWriteFailed,
}) {
    if (isWaitingToLeave) {
        return (
            <Notice
                tone="accent"
                icon="clock"
                title="Still saving"
                message="This screen closes when it is done."
            />
        );
    }

    return hasDraftWriteFailed && <InMemoryDraftWarning />;
}

export function LeaveSheet({
    hasDraftWriteFailed,
    onDiscard,
    onKeepDraft,
    onCancel,
}) {
    return (
        <ConfirmationSheet
            {...DISCARD_CONFIRMATION}
            onConfirm={onDiscard}
            onCancel={onCancel}
        >
            <KeepDraftButton onPress={onKeepDraft} />
            {hasDraftWriteFailed && <InMemoryDraftWarning />}
        </ConfirmationSheet>
    );
}

export function RestoredDraftNotice({ onDiscard }) {
    const requestConfirmation = useRequestConfirmation();

    function handleDiscardPress() {
        requestConfirmation({ ...DISCARD_CONFIRMATION, onConfirm: onDiscard });
    }

    return (
        <ActionNotice
            icon="draft"
            title={DRAFT_TITLE}
            message="Kept from last time."
            action={{ label: 'Discard', onPress: handleDiscardPress }}
        />
    );
}
