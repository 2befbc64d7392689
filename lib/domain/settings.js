import { z } from 'zod';
import { emergencyNumberSchema } from './field-schemas';

export const SETTINGS_LABELS = { emergencyNumber: 'Emergency number' };

export const settingsSchema = z.strictObject({
    emergencyNumber: z.string().regex(/^\d+$/).default('112'),
    emergencyBannerDismissed: z.boolean().default(false),
    profileBannerDismissed: z.boolean().default(false),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});

export const emergencyNumberFormSchema = z.object({
    emergencyNumber: emergencyNumberSchema,
});

const REGIONAL_NUMBERS = {
    AU: { emergencyNumber: '000', countryName: 'Australia' },
    CA: { emergencyNumber: '911', countryName: 'Canada' },
    JP: { emergencyNumber: '119', countryName: 'Japan' },
    KR: { emergencyNumber: '119', countryName: 'South Korea' },
    MX: { emergencyNumber: '911', countryName: 'Mexico' },
    NZ: { emergencyNumber: '111', countryName: 'New Zealand' },
    TW: { emergencyNumber: '119', countryName: 'Taiwan' },
    US: { emergencyNumber: '911', countryName: 'the United States' },
};

/**
 * `regionCode` only suggests a number: on Android it comes from the language,
 * not from the location.
 *
 * @returns {{ emergencyNumber: string, countryName: string } | undefined}
 */
export function findRegionalNumber(regionCode) {
    return REGIONAL_NUMBERS[regionCode];
}
