import { awaitBestEffort, reportUnexpectedError } from '../domain/errors';
import { recomputeOffsets } from '../domain/offsets';
import { isEditableStatus } from '../domain/read-status';
import {
    createRecord,
    isPdfCurrent,
    NO_PDF,
    reviseRecord,
} from '../domain/record';
import { safetySchema } from '../domain/safety';
import { getNameSuffixes, getPhotoTombstonePath, NAME_PREFIXES } from './paths';
import { readSidecars } from './sidecars';

const ABSENT_RESULT = { status: 'loaded', record: null };

function listUnlistedPhotoIds(record, names) {
    const listedIds = new Set(record?.photos.map(({ id }) => id));

    return getNameSuffixes(names, NAME_PREFIXES.photo).filter(
        (id) => !listedIds.has(id),
    );
}

/** Its guide is finished, so that it cannot receive a new accident's photos. */
function rebuildRecord(sidecars) {
    const { record } = sidecars.at(-1);

    return {
        ...createRecord(record),
        revision: record.revision,
        currentStep: null,
        hasLostDetails: true,
        safety: safetySchema.parse({ callTapped: null }),
    };
}

function unlinkStalePdf(record) {
    return record.pdfPath === null || isPdfCurrent(record)
        ? record
        : { ...record, ...NO_PDF };
}

/** Completes, at launch, what a failed write or process death left unfinished. */
export function createRecordRecovery(
    services,
    { photoRepository, recordRepository },
) {
    const { clock, fileStorage } = services;

    /** Lists the photos of `sidecars`, and unlists those with a tombstone. */
    function reconcilePhotos(record, sidecars, names) {
        const deletedIds = getNameSuffixes(names, NAME_PREFIXES.tombstone);
        const photos = [
            ...record.photos.filter(({ id }) => !deletedIds.includes(id)),
            ...sidecars.map(({ photo }) => photo),
        ];

        if (sidecars.length === 0 && photos.length === record.photos.length) {
            return record;
        }

        return reviseRecord(
            record,
            { photos: recomputeOffsets(photos, record.accidentAt) },
            clock.getTimestamp(),
        );
    }

    async function repairStorage(record, replicas) {
        const deletedPhotos = getNameSuffixes(
            replicas.names,
            NAME_PREFIXES.tombstone,
        ).map((id) => ({ recordId: record.id, id }));

        // Removals come first, since they succeed on a full disk.
        await recordRepository.removeObsoleteExports(record, replicas.names);

        for (const photo of deletedPhotos) {
            await photoRepository.purgeDeletedPhoto(photo);
        }

        await recordRepository
            .getReplicatedValue(record.id)
            .repairReplicas(record, replicas);

        // A tombstone is needed until neither replica lists its photo.
        for (const photo of deletedPhotos) {
            await fileStorage.remove(getPhotoTombstonePath(photo));
        }
    }

    async function recoverRecord(recordId, replicas) {
        const { names, status, value } = replicas;
        const { sidecars, failureStatuses } = await readSidecars(
            services,
            recordId,
            listUnlistedPhotoIds(value, names),
        );

        // With no photo either, a `status` of loaded means an absent record.
        if (value === null && sidecars.length === 0) {
            return { status: failureStatuses[0] ?? status, record: null };
        }

        // A photo with an unreadable sidecar stays on disk for the next launch.
        const record = unlinkStalePdf(
            reconcilePhotos(value ?? rebuildRecord(sidecars), sidecars, names),
        );

        // The record opens on a full disk too.
        await awaitBestEffort(services, repairStorage(record, replicas));

        return { status: 'loaded', record };
    }

    async function readRecord(recordId) {
        const replicas = await recordRepository
            .getReplicatedValue(recordId)
            .readReplicas();
        const { names, status } = replicas;

        if (
            names.length === 0 &&
            (await recordRepository.isMarkedDeleted(recordId))
        ) {
            return ABSENT_RESULT;
        }

        return isEditableStatus(status)
            ? recoverRecord(recordId, replicas)
            : { status, record: null };
    }

    /**
     * Resolves with a ReadStatus `status` and the `record`, which is null when
     * it is absent or unrecoverable. Never rejects.
     */
    async function loadRecord(recordId) {
        try {
            return await readRecord(recordId);
        } catch (error) {
            reportUnexpectedError(services, error);

            return { status: 'read_failed', record: null };
        }
    }

    return { loadRecord };
}
