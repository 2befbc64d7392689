import { useRoute } from '@react-navigation/native';
import { use, useState } from 'react';
import { hasAnyValue } from '../../lib/domain/facts';
import { isListFull, LIST_LIMITS } from '../../lib/domain/list-limits';
import { useServices } from '../../lib/store/services-context';
import { StoreContext, useActions } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Screen } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { getDeletionConfirmation } from '../forms/deletion-confirmation';
import { FormScreen } from '../forms/form-screen';
import {
    useOpenRecordScreen,
    useRecord,
    useRecordItem,
} from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';

function ListLimitScreen({ title, limit, pluralNoun }) {
    const openScreen = useOpenRecordScreen();

    return (
        <Screen>
            <ScreenHeader title={title} />
            <StateMessage
                icon="notes"
                title="This list is full"
                message={`You can add up to ${limit} ${pluralNoun} to a record. Any others can go in its notes.`}
            >
                <Button
                    label="Open notes"
                    variant="secondary"
                    onPress={() => openScreen('NotesEditor')}
                />
            </StateMessage>
        </Screen>
    );
}

/**
 * A new item has its id before it is saved, and takes that of an earlier draft.
 * A draft that remains after its save therefore cannot add a second item.
 */
function useItemId() {
    const { crypto } = useServices();
    const store = use(StoreContext);
    const { name, params } = useRoute();

    function findNewItemDraft() {
        return Object.values(store.getState().drafts).find(
            ({ target, isItemSaved }) =>
                !isItemSaved &&
                target.editorName === name &&
                target.recordId === params.recordId,
        );
    }

    const [itemId] = useState(
        () =>
            params.itemId ??
            findNewItemDraft()?.target.itemId ??
            crypto.createId(),
    );

    return itemId;
}

/**
 * Edits the route's item of record[listName], or else adds `emptyItem`.
 * `toFormValues` converts an item whose form has another shape.
 * `deletionMessage` names other values that are deleted with the item. Clearing
 * every field, which also deletes the item, then needs a confirmation too.
 */
export function ListItemEditor({
    title,
    listName,
    noun,
    pluralNoun,
    emptyItem,
    deletionMessage,
    toFormValues = (item) => item,
    ...formProps
}) {
    const record = useRecord();
    const item = useRecordItem(listName);
    const { deleteListItem, saveListItem } = useActions();
    const id = useItemId();
    // Evaluated once, because this editor's own item can fill the list.
    const [exceedsLimit] = useState(!item && isListFull(record, listName));

    if (exceedsLimit) {
        return (
            <ListLimitScreen
                title={title}
                limit={LIST_LIMITS[listName]}
                pluralNoun={pluralNoun}
            />
        );
    }

    return (
        <FormScreen
            title={title}
            itemId={id}
            defaultValues={toFormValues(item ?? emptyItem)}
            deletion={
                item && {
                    noun,
                    message: deletionMessage,
                    onDelete: () => deleteListItem(listName, item),
                }
            }
            getConfirmation={(fields) =>
                deletionMessage &&
                !hasAnyValue(fields) &&
                getDeletionConfirmation({ noun, message: deletionMessage })
            }
            onSave={(fields) =>
                saveListItem(listName, { recordId: record.id, id }, fields)
            }
            {...formProps}
        />
    );
}
