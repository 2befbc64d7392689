import { isEditableStatus } from '../../lib/domain/read-status';
import { selectDraftStatus } from '../../lib/store/selectors';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Screen } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { ScreenHeader } from '../navigation/screen-header';
import { EditorForm } from './editor-form';
import { LoadingIndicator } from './loading-indicator';
import { READ_FAILURE_MESSAGES, RetryReadsButton } from './read-failures';
import { useDraftTarget } from './use-draft';

function ReadStatusMessage({ readStatus }) {
    if (readStatus === 'loading') {
        return <LoadingIndicator label="Loading saved details" />;
    }

    return (
        <StateMessage
            icon="warning"
            tone="accent"
            title="This could not be opened"
            message={READ_FAILURE_MESSAGES[readStatus]}
        >
            {readStatus === 'read_failed' && <RetryReadsButton />}
        </StateMessage>
    );
}

function UnreadDraftMessage({ draftStatus, draftTarget }) {
    const { discardDraft } = useActions();

    return (
        <StateMessage
            icon="draft"
            tone="accent"
            title="Unsaved changes could not be read"
            message="If you edit anyway, any changes that you left unsaved here are discarded."
        >
            {draftStatus === 'read_failed' && <RetryReadsButton />}
            <Button
                label="Edit anyway"
                variant="secondary"
                onPress={() => discardDraft(draftTarget)}
            />
        </StateMessage>
    );
}

/**
 * An editor that validates with `schema`, awaits `onSave` and then closes. Its
 * unsaved changes are the draft of its route's name, recordId and itemId.
 *
 * @param {object} props
 * @param {object} props.defaultValues The saved value of every field, as JSON
 *     of any depth.
 * @param {string} [props.itemId] Replaces the route's, for a new list item.
 * @param {string} [props.readStatus] That of the stored value that
 *     defaultValues come from.
 * @param {object[]} [props.referencePhotos] Shown above the fields.
 * @param {Function} [props.getConfirmation] Returns ConfirmationSheet props
 *     when the user must confirm the changed values.
 * @param {{ noun: string, message?: string, onDelete: Function }} [props.deletion]
 * @param {boolean} [props.savesUnchangedValues]
 * @param {import('react').ReactNode} [props.headerAction]
 * @param {Function} [props.onInvalid] Takes the errors and the values, and
 *     shows an invalid field that is not mounted.
 */
export function FormScreen({
    title,
    itemId,
    readStatus = 'loaded',
    ...formProps
}) {
    const draftTarget = useDraftTarget(itemId);
    const draftStatus = useAppStore((state) =>
        selectDraftStatus(state, draftTarget),
    );
    const status = draftStatus === 'loading' ? 'loading' : readStatus;

    if (isEditableStatus(status) && draftStatus === 'loaded') {
        return (
            <EditorForm
                title={title}
                draftTarget={draftTarget}
                savesUnchangedValues={status === 'damaged'}
                {...formProps}
            />
        );
    }

    return (
        <Screen>
            <ScreenHeader title={title} />
            {isEditableStatus(status) ? (
                <UnreadDraftMessage
                    draftStatus={draftStatus}
                    draftTarget={draftTarget}
                />
            ) : (
                <ReadStatusMessage readStatus={status} />
            )}
        </Screen>
    );
}
