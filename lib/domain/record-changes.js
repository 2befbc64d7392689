import { ListLimitError } from './errors';
import { hasAnyValue } from './facts';
import { pruneVehicleReferences } from './involved-vehicles';
import { isListFull, LIST_LIMITS } from './list-limits';
import { recomputeOffsets } from './offsets';
import { recordSchema } from './record-schema';

// A `changes` object holds the new values of a record's changed fields.
// `listName` names one of a record's arrays, such as 'witnesses'.

export function getAccidentTimeChanges(
    record,
    { accidentAt, utcOffsetMinutes = record.utcOffsetMinutes, reason },
) {
    if (record.accidentAtEdited !== null) {
        throw new Error(`accidentAt of record ${record.id} is already edited`);
    }

    return {
        accidentAt,
        accidentAtEdited: { original: record.accidentAt, reason },
        utcOffsetMinutes,
        photos: recomputeOffsets(record.photos, accidentAt),
    };
}

export function getItemRemovalChanges(record, listName, itemId) {
    const changes = {
        [listName]: record[listName].filter(({ id }) => id !== itemId),
    };

    return listName === 'additionalParties'
        ? { ...changes, ...pruneVehicleReferences({ ...record, ...changes }) }
        : changes;
}

/** Adds or updates the item with `fields.id`. An empty item is removed. */
export function getItemUpsertChanges(record, listName, fields) {
    const items = record[listName];
    const oldItem = items.find((item) => item.id === fields.id);
    const [newItem] = recordSchema.shape[listName].parse([
        { ...oldItem, ...fields },
    ]);
    const { id, recordId, ...values } = newItem;

    if (!hasAnyValue(values)) {
        return getItemRemovalChanges(record, listName, id);
    }

    if (oldItem) {
        return {
            [listName]: items.map((item) => (item.id === id ? newItem : item)),
        };
    }

    if (isListFull(record, listName)) {
        throw new ListLimitError(
            `${listName} of record ${recordId} is at its limit of ${LIST_LIMITS[listName]}`,
        );
    }

    return { [listName]: [...items, newItem] };
}

function listStrings(value) {
    if (typeof value === 'string') {
        return [value];
    }

    return Object.values(value ?? {}).flatMap(listStrings);
}

/** True when `changes` deletes, clears or replaces a string, at any depth. */
export function isTextRemoved(record, changes) {
    const oldValues = Object.keys(changes).map((name) => record[name]);
    const newStrings = new Set(listStrings(changes));

    return listStrings(oldValues).some(
        (text) => text !== '' && !newStrings.has(text),
    );
}
