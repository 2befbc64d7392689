import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { LinkButton } from '../design-system/button';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { Screen } from '../design-system/screen';
import { ScreenHeader } from '../navigation/screen-header';
import { ReferencePhotos } from '../photos/reference-photos';
import { FormLayout } from './form-layout';
import { SAVE_ERROR_TITLE } from './save-error-notice';
import { useLeaveGuard } from './use-leave-guard';

function DiscardSheet({ leaveGuard }) {
    return (
        <ConfirmationSheet
            icon="edit"
            title="Discard your changes?"
            message="What you changed here has not been saved."
            confirmLabel="Discard changes"
            cancelLabel="Keep editing"
            onConfirm={leaveGuard.discardChanges}
            onCancel={leaveGuard.keepEditing}
        />
    );
}

/**
 * An editor that validates with `schema`, awaits `onSave` and then closes.
 *
 * @param {object} props
 * @param {object[]} [props.referencePhotos] Shown above the fields.
 * @param {Function} [props.getConfirmation] Returns ConfirmationSheet props
 *     for values that the user must confirm.
 * @param {{ noun: string, onDelete: Function }} [props.deletion]
 */
export function FormScreen({
    title,
    schema,
    defaultValues,
    referencePhotos = [],
    getConfirmation,
    deletion,
    onSave,
    children,
}) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { isDirty } = form.formState;
    const leaveGuard = useLeaveGuard(isDirty);
    const [sheetProps, setSheetProps] = useState(null);

    async function saveAndLeave(saveChange) {
        if (!leaveGuard.hasLeft()) {
            await saveChange();
            leaveGuard.leaveForm();
        }
    }

    async function handleSubmit(values) {
        const confirmation = getConfirmation?.(values);

        // An unchanged form writes nothing, so the record's PDF stays current.
        function saveValues() {
            return saveAndLeave(() => isDirty && onSave(values));
        }

        if (confirmation) {
            setSheetProps({ ...confirmation, onConfirm: saveValues });
        } else {
            await saveValues();
        }
    }

    function handleDeletePress() {
        setSheetProps({
            title: `Delete this ${deletion.noun}?`,
            message: 'These details will be removed from the record.',
            confirmLabel: `Delete ${deletion.noun}`,
            onConfirm: () => saveAndLeave(deletion.onDelete),
        });
    }

    const sheet = leaveGuard.isBlocking ? (
        <DiscardSheet leaveGuard={leaveGuard} />
    ) : (
        sheetProps && (
            <ConfirmationSheet
                errorTitle={SAVE_ERROR_TITLE}
                onCancel={() => setSheetProps(null)}
                {...sheetProps}
            />
        )
    );

    return (
        <FormProvider {...form}>
            <Screen sheet={sheet}>
                <ScreenHeader title={title} />
                <FormLayout
                    reference={
                        referencePhotos.length > 0 && (
                            <ReferencePhotos photos={referencePhotos} />
                        )
                    }
                    onSubmit={handleSubmit}
                >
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
        </FormProvider>
    );
}
