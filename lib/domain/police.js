import { z } from 'zod';
import { createFacts } from './facts';
import { shortTextSchema } from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const POLICE_TITLE = 'Police';

export const POLICE_LABELS = {
    agency: 'Agency',
    reportNumber: 'Report number',
    officerName: "Officer's name",
    badgeNumber: 'Badge number',
};

export const policeSchema = z.strictObject({
    agency: storedTextSchema,
    reportNumber: storedTextSchema,
    officerName: storedTextSchema,
    badgeNumber: storedTextSchema,
});

export const policeFormSchema = z.object({
    agency: shortTextSchema,
    reportNumber: shortTextSchema,
    officerName: shortTextSchema,
    badgeNumber: shortTextSchema,
});

export function getPoliceFacts(police) {
    return createFacts(POLICE_LABELS, police);
}
