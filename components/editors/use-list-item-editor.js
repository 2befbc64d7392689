import { hasAnyValue } from '../../lib/domain/facts';
import { useActions } from '../../lib/store/store-context';
import { useRecord, useRecordItem } from '../navigation/record-scope';

/** Adds to record[listName], or edits and deletes the route's item of it. */
export function useListItemEditor(listName, noun) {
    const record = useRecord();
    const item = useRecordItem(listName);
    const { addListItem, deleteListItem, updateListItem } = useActions();

    async function saveItem(fields) {
        if (item) {
            await updateListItem(listName, item, fields);
        } else if (hasAnyValue(fields)) {
            await addListItem(listName, record.id, fields);
        }
    }

    return {
        item,
        saveItem,
        deletion: item && {
            noun,
            onDelete: () => deleteListItem(listName, item),
        },
    };
}
