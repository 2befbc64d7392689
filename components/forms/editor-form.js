import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { LinkButton } from '../design-system/button';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { Screen } from '../design-system/screen';
import { ScreenHeader } from '../navigation/screen-header';
import { ReferencePhotos } from '../photos/reference-photos';
import { ConfirmationContext } from './confirmation-context';
import { getDeletionConfirmation } from './deletion-confirmation';
import { FormLayout } from './form-layout';
import { SaveErrorNotice } from './save-error-notice';
import {
    LeaveSheet,
    PendingChangesNotice,
    RestoredDraftNotice,
} from './unsaved-changes';
import { useDraftForm } from './use-draft-form';
import { useLeaveGuard } from './use-leave-guard';

function FormSheet({ onConfirm, onClose, ...sheetProps }) {
    async function handleConfirm() {
        await onConfirm();
        onClose();
    }

    return (
        <ConfirmationSheet
            {...sheetProps}
            renderError={(error) => <SaveErrorNotice error={error} />}
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}

/** The content of FormScreen, once its values and its draft have loaded. */
export function EditorForm({
    title,
    draftTarget,
    schema,
    defaultValues,
    referencePhotos = [],
    getConfirmation,
    deletion,
    savesUnchangedValues,
    headerAction,
    onInvalid,
    onSave,
    children,
}) {
    const {
        closeDraft,
        form,
        hasChanges,
        hasDraftWriteFailed,
        isRestored,
        savedValues,
    } = useDraftForm({ title, draftTarget, schema, defaultValues });
    const [isWriting, setIsWriting] = useState(false);
    const { isLeaveRequested, keepEditing, leaveForm } = useLeaveGuard(
        hasChanges || isWriting,
    );
    const [sheetProps, setSheetProps] = useState(null);

    function closeForm() {
        closeDraft();
        leaveForm();
    }

    // Back waits for `write`, which cannot be discarded and would supersede
    // the draft of a reopened editor. The storage timeout bounds the wait.
    async function writeAndClose(write) {
        setIsWriting(true);

        try {
            await write();
            closeForm();
        } finally {
            setIsWriting(false);
        }
    }

    function saveValues(values) {
        return writeAndClose(() => onSave(values));
    }

    async function handleSubmit(values) {
        const isUnchanged = isEqual(values, schema.safeParse(savedValues).data);

        // An unchanged form writes nothing, so the record's PDF stays current.
        if (isUnchanged && !savesUnchangedValues) {
            closeForm();

            return;
        }

        const confirmation = getConfirmation?.(values);

        if (confirmation) {
            setSheetProps({
                ...confirmation,
                onConfirm: () => saveValues(values),
            });
        } else {
            await saveValues(values);
        }
    }

    function handleDeletePress() {
        setSheetProps({
            ...getDeletionConfirmation(deletion),
            onConfirm: () => writeAndClose(deletion.onDelete),
        });
    }

    const sheet =
        isLeaveRequested && !isWriting ? (
            <LeaveSheet
                hasDraftWriteFailed={hasDraftWriteFailed}
                onDiscard={closeForm}
                onKeepDraft={leaveForm}
                onCancel={keepEditing}
            />
        ) : (
            sheetProps && (
                <FormSheet
                    {...sheetProps}
                    onClose={() => setSheetProps(null)}
                />
            )
        );
    const reference = referencePhotos.length > 0 && (
        <ReferencePhotos photos={referencePhotos} />
    );

    return (
        <FormProvider {...form}>
            <ConfirmationContext value={setSheetProps}>
                <Screen sheet={sheet}>
                    <ScreenHeader title={title} accessory={headerAction} />
                    <FormLayout
                        reference={reference}
                        notice={
                            <PendingChangesNotice
                                isWaitingToLeave={isLeaveRequested && isWriting}
                                hasDraftWriteFailed={hasDraftWriteFailed}
                            />
                        }
                        onSubmit={handleSubmit}
                        onInvalid={onInvalid}
                        onKeepDraft={leaveForm}
                    >
                        {isRestored && (
                            <RestoredDraftNotice
                                onDiscard={() => form.reset(savedValues)}
                            />
                        )}
                        {children}
                        {deletion && (
                            <LinkButton
                                label={`Delete ${deletion.noun}`}
                                icon="delete"
                                tone="danger"
                                onPress={handleDeletePress}
                            />
                        )}
                    </FormLayout>
                </Screen>
            </ConfirmationContext>
        </FormProvider>
    );
}
