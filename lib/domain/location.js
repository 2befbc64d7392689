import { z } from 'zod';
import { createLineSchema } from './field-schemas';

export const LOCATION_LABEL = 'Location';

export const MAX_LOCATION_LENGTH = 500;

export const locationFormSchema = z.object({
    locationText: createLineSchema(MAX_LOCATION_LENGTH),
});
