import { recomputeOffsets } from '../domain/offsets';
import { createRecord, NO_PDF, reviseRecord } from '../domain/record';
import { removeEntries } from './file-operations';
import {
    getNameSuffixes,
    getRecordCopyName,
    getRecordPath,
    isExportName,
    NAME_PREFIXES,
    TEMPORARY_DIRECTORY,
} from './paths';

// Only exports and tombstones can be obsolete, so no cleanup removes a photo.
function isObsoleteName(record, name) {
    if (isExportName(name)) {
        return !record.pdfPath?.startsWith(getRecordPath(record.id, name));
    }

    return name.startsWith(NAME_PREFIXES.tombstone);
}

/** Completes, at launch, what a failed write or process death left unfinished. */
export function createRecordRecovery(
    services,
    { photoRepository, recordRepository },
) {
    const { clock, fileStorage } = services;

    /** Sidecars of the photos in `names` that are not in `listedPhotos`. */
    async function readUnlistedSidecars(recordId, names, listedPhotos) {
        const listedIds = new Set(listedPhotos.map((photo) => photo.id));
        const results = await Promise.allSettled(
            getNameSuffixes(names, NAME_PREFIXES.photo)
                .filter((id) => !listedIds.has(id))
                .map((id) => photoRepository.readSidecar({ recordId, id })),
        );

        // A photo with an unreadable sidecar stays on disk, unlisted.
        return results
            .filter(({ status }) => status === 'fulfilled')
            .map(({ value }) => value)
            .sort(
                (first, second) =>
                    first.record.revision - second.record.revision,
            );
    }

    async function restoreRecord(recordId, names) {
        const copy = await recordRepository.readCopy(recordId);

        if (copy !== null) {
            return copy;
        }

        const [sidecar] = await readUnlistedSidecars(recordId, names, []);

        return sidecar ? createRecord(sidecar.record) : null;
    }

    /** Lists photos that the record lacks, and unlists those with a tombstone. */
    async function reconcilePhotos(record, names) {
        const deletedIds = getNameSuffixes(names, NAME_PREFIXES.tombstone);
        const remainingPhotos = record.photos.filter(
            (photo) => !deletedIds.includes(photo.id),
        );
        const sidecars = await readUnlistedSidecars(
            record.id,
            names,
            record.photos,
        );

        if (
            sidecars.length === 0 &&
            remainingPhotos.length === record.photos.length
        ) {
            return record;
        }

        const photos = recomputeOffsets(
            [...remainingPhotos, ...sidecars.map(({ photo }) => photo)],
            record.accidentAt,
        );

        return reviseRecord(
            record,
            { photos, ...NO_PDF },
            clock.getTimestamp(),
        );
    }

    async function repairStorage({ record, storedRecord, names }) {
        if (record !== storedRecord) {
            await recordRepository.writeRecord(record);
        }

        if (!names.includes(getRecordCopyName(record.revision))) {
            await recordRepository.writeCopy(record);
        }

        // Tombstones are needed until both writes have succeeded.
        await removeEntries(
            fileStorage,
            getRecordPath(record.id),
            names.filter((name) => isObsoleteName(record, name)),
        );
    }

    /**
     * Resolves with null when nothing of the record exists. Rejects, and
     * changes nothing, when the record cannot be read.
     */
    async function loadRecord(recordId) {
        const names = await fileStorage.listNames(getRecordPath(recordId));
        const storedRecord = await recordRepository.readRecord(recordId);
        const baseRecord =
            storedRecord ?? (await restoreRecord(recordId, names));

        if (baseRecord === null) {
            return null;
        }

        const record = await reconcilePhotos(baseRecord, names);

        try {
            await repairStorage({ record, storedRecord, names });
        } catch {
            // The record opens on a full disk too; the next launch retries.
        }

        return record;
    }

    /** Never rejects: each launch calls it again. */
    async function removeLeftovers() {
        await Promise.allSettled([
            recordRepository.purgeDeletedRecords(),
            fileStorage.remove(TEMPORARY_DIRECTORY),
            fileStorage.clearCaches(),
        ]);
    }

    return { loadRecord, removeLeftovers };
}
