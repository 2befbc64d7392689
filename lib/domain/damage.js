import { z } from 'zod';
import { createChoiceFormatter, createFacts } from './facts';
import { createLineSchema } from './field-schemas';
import { createChoiceSchema, storedTextSchema } from './stored-fields';

export const DAMAGE_TITLE = 'Damage';

export const MAX_DAMAGE_DESCRIPTION_LENGTH = 500;

export const DAMAGE_LABELS = {
    zones: 'Damaged areas',
    firstImpactZone: 'Hit first',
    description: 'Visible damage',
};

export const ZONE_CHOICES = new Map([
    ['front', 'Front'],
    ['front_left', 'Front left'],
    ['front_right', 'Front right'],
    ['left_side', 'Left side'],
    ['right_side', 'Right side'],
    ['rear_left', 'Rear left'],
    ['rear_right', 'Rear right'],
    ['rear', 'Rear'],
    ['windshield', 'Windshield'],
    ['roof', 'Roof'],
]);

/** One vehicle's damage. */
export const damageSchema = z.strictObject({
    zones: z.array(z.literal([...ZONE_CHOICES.keys()])).default([]),
    firstImpactZone: createChoiceSchema(ZONE_CHOICES),
    description: storedTextSchema,
});

export const EMPTY_DAMAGE = damageSchema.parse({});

export const damageFormSchema = z.object({
    ...damageSchema.shape,
    description: createLineSchema(MAX_DAMAGE_DESCRIPTION_LENGTH),
});

/** Returns the marked zones in the order of ZONE_CHOICES. */
export function toggleZone(zones, toggledZone) {
    return [...ZONE_CHOICES.keys()].filter((zone) =>
        zone === toggledZone ? !zones.includes(zone) : zones.includes(zone),
    );
}

/** Left side, rear left */
export function formatZones(zones) {
    return zones
        .map((zone) => ZONE_CHOICES.get(zone))
        .map((label, index) => (index === 0 ? label : label.toLowerCase()))
        .join(', ');
}

export function getDamageFacts(damage) {
    return createFacts(DAMAGE_LABELS, damage, {
        zones: formatZones,
        firstImpactZone: createChoiceFormatter(ZONE_CHOICES),
    });
}
