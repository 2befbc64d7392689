import { recomputeOffsets } from '../domain/offsets';

function getAccidentTimeChanges(record, { accidentAt, reason }) {
    if (record.accidentAtEdited !== null) {
        throw new Error(`accidentAt of record ${record.id} is already edited`);
    }

    return {
        accidentAt,
        accidentAtEdited: { original: record.accidentAt, reason },
        photos: recomputeOffsets(record.photos, accidentAt),
    };
}

/** `listName` names one of a record's arrays, such as 'witnesses'. */
export function createRecordActions({ services, storage, store, writer }) {
    const { recordRecovery, recordRepository } = storage;

    function saveChanges(recordId, getChanges) {
        return writer.enqueueTask(() =>
            writer.commitChanges(recordId, getChanges),
        );
    }

    function updateRecord(recordId, fields) {
        return saveChanges(recordId, () => fields);
    }

    function editAccidentTime(recordId, edit) {
        return saveChanges(recordId, (record) =>
            getAccidentTimeChanges(record, edit),
        );
    }

    function addListItem(listName, recordId, fields) {
        const item = { id: services.crypto.createId(), recordId, ...fields };

        return saveChanges(recordId, (record) => ({
            [listName]: [...record[listName], item],
        }));
    }

    function updateListItem(listName, { recordId, id }, fields) {
        return saveChanges(recordId, (record) => ({
            [listName]: record[listName].map((item) =>
                item.id === id ? { ...item, ...fields } : item,
            ),
        }));
    }

    function deleteListItem(listName, { recordId, id }) {
        return saveChanges(recordId, (record) => ({
            [listName]: record[listName].filter((item) => item.id !== id),
        }));
    }

    function deleteRecord(recordId) {
        return writer.enqueueTask(async () => {
            await recordRepository.markDeleted(recordId);
            writer.unpublishRecord(recordId);
            await recordRecovery.removeLeftovers();

            // The deletion may have freed the space that these needed.
            await writer.writeUnsavedRecords();
        });
    }

    async function deletePracticeRecords() {
        const records = Object.values(store.getState().records);

        for (const record of records.filter(({ isPractice }) => isPractice)) {
            await deleteRecord(record.id);
        }
    }

    return {
        addListItem,
        deleteListItem,
        deletePracticeRecords,
        deleteRecord,
        editAccidentTime,
        updateListItem,
        updateRecord,
    };
}
