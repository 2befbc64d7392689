import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { LinkButton } from '../design-system/button';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { Screen } from '../design-system/screen';
import { ScreenHeader } from '../navigation/screen-header';
import { ReferencePhotos } from '../photos/reference-photos';
import { ConfirmationContext } from './confirmation-context';
import { FormLayout } from './form-layout';
import { SaveErrorNotice } from './save-error-notice';
import { LeaveSheet, RestoredDraftNotice } from './unsaved-changes';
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
    itemId,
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
    const { closeDraft, form, hasChanges, isRestored, savedValues } =
        useDraftForm({ title, itemId, schema, defaultValues });
    const { isConfirming, keepEditing, leaveForm } = useLeaveGuard(hasChanges);
    const [sheetProps, setSheetProps] = useState(null);

    function closeForm() {
        closeDraft();
        leaveForm();
    }

    async function saveValues(values) {
        await onSave(values);
        closeForm();
    }

    async function deleteItem() {
        await deletion.onDelete();
        closeForm();
    }

    async function handleSubmit(values) {
        const isUnchanged = isEqual(values, schema.safeParse(savedValues).data);

        // An unchanged form writes nothing, so the record's PDF stays current.
        if (isUnchanged && !savesUnchangedValues) {
            closeForm();
        } else if (getConfirmation) {
            setSheetProps({
                ...getConfirmation(values),
                onConfirm: () => saveValues(values),
            });
        } else {
            await saveValues(values);
        }
    }

    function handleDeletePress() {
        setSheetProps({
            title: `Delete this ${deletion.noun}?`,
            message: 'These details will be removed from the record.',
            confirmLabel: `Delete ${deletion.noun}`,
            onConfirm: deleteItem,
        });
    }

    const sheet = isConfirming ? (
        <LeaveSheet
            onDiscard={closeForm}
            onKeepDraft={leaveForm}
            onCancel={keepEditing}
        />
    ) : (
        sheetProps && (
            <FormSheet {...sheetProps} onClose={() => setSheetProps(null)} />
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
