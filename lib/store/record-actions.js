import { awaitBestEffort } from '../domain/errors';
import {
    getAccidentTimeChanges,
    getItemRemovalChanges,
    getItemUpsertChanges,
} from '../domain/record-changes';
import { getPhotoPath } from '../storage/paths';
import { updateSidecar } from '../storage/sidecars';
import { selectRecords } from './selectors';

/** `listName` names one of a record's arrays, such as 'witnesses'. */
export function createRecordActions({
    pendingWrites,
    runAtomically,
    services,
    storage,
    store,
    writer,
}) {
    const { commitChanges, getRecord } = writer;

    function editAccidentTime(recordId, edit) {
        return commitChanges(
            recordId,
            getAccidentTimeChanges(getRecord(recordId), edit),
        );
    }

    function scheduleSidecarWrite({ recordId, id }) {
        pendingWrites.scheduleWrite(`sidecar ${recordId} ${id}`, () => {
            const record = writer.findRecord(recordId);
            const photo = record?.photos.find((other) => other.id === id);

            // The removal undoes a late write to a deleted photo.
            return photo
                ? updateSidecar(services, { photo, record })
                : services.fileStorage.remove(getPhotoPath({ recordId, id }));
        });
    }

    /** Adds or updates the item with this `id`. An empty item is removed. */
    async function saveListItem(listName, { recordId, id }, fields) {
        const item = { ...fields, id, recordId };

        await commitChanges(
            recordId,
            getItemUpsertChanges(getRecord(recordId), listName, item),
        );

        if (listName === 'photos') {
            scheduleSidecarWrite(item);
        }
    }

    function deleteListItem(listName, { recordId, id }) {
        return commitChanges(
            recordId,
            getItemRemovalChanges(getRecord(recordId), listName, id),
        );
    }

    async function finishDeletion(recordId) {
        writer.unpublishRecord(recordId);
        store.setState(({ unrecoverableRecords }) => ({
            unrecoverableRecords: unrecoverableRecords.filter(
                ({ id }) => id !== recordId,
            ),
        }));
        await awaitBestEffort(
            services,
            storage.recordRepository.purgeDeletedRecords(),
            services.fileStorage.clearCaches(),
        );
    }

    /** Also accepts the id of an unrecoverable record. */
    function deleteRecord(recordId) {
        return runAtomically(
            ({ markRecordDeleted }) => markRecordDeleted(recordId),
            () => finishDeletion(recordId),
        );
    }

    async function deletePracticeRecords() {
        const records = selectRecords(store.getState(), { isPractice: true });

        for (const { id } of records) {
            await deleteRecord(id);
        }
    }

    return {
        deleteListItem,
        deletePracticeRecords,
        deleteRecord,
        editAccidentTime,
        saveListItem,
        updateRecord: commitChanges,
    };
}
