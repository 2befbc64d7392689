import { z } from 'zod';
import { emergencyNumberSchema } from './field-schemas';

export const SETTINGS_LABELS = { emergencyNumber: 'Emergency number' };

export const settingsSchema = z.strictObject({
    emergencyNumber: z.string().regex(/^\d+$/).default('112'),
    profileBannerDismissed: z.boolean().default(false),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const emergencyNumberFormSchema = z.object({
    emergencyNumber: emergencyNumberSchema,
});
