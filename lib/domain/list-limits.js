// Android cannot read a database row above about 2 MB, and a record is one row.
// The limits apply to adding an item, so a longer stored list still opens.
export const LIST_LIMITS = { additionalParties: 20, people: 50, witnesses: 50 };

export function isListFull(record, listName) {
    return record[listName].length >= LIST_LIMITS[listName];
}
