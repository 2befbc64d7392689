import { pruneVehicleReferences } from '../domain/involved-vehicles';
import { recomputeOffsets } from '../domain/offsets';
import { NO_PDF, reviseRecord } from '../domain/record';
import { recordBoundsSchema } from './record-bounds';
import { sanitizeText } from './sanitize-text';

/**
 * Makes a record that matches the stored schema safe to use. Derived values are
 * computed again. Throws ZodError for a value that the app cannot have stored.
 */
export function sanitizeRecord(untrustedRecord) {
    recordBoundsSchema.parse(untrustedRecord);

    const record = sanitizeText(untrustedRecord);

    return reviseRecord(
        record,
        {
            ...NO_PDF,
            ...pruneVehicleReferences(record),
            // An unfinished guide could receive a new accident's photos.
            currentStep: null,
            photos: recomputeOffsets(record.photos, record.accidentAt),
            restoredAt: null,
        },
        record.updatedAt,
    );
}
