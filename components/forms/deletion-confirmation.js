/** Returns ConfirmationSheet props. */
export function getDeletionConfirmation({
    noun,
    message = 'These details will be removed from the record.',
}) {
    return {
        title: `Delete this ${noun}?`,
        message,
        confirmLabel: `Delete ${noun}`,
    };
}
