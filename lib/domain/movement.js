import { z } from 'zod';
import { createChoiceFormatter, createFacts } from './facts';
import { longTextSchema } from './field-schemas';
import { createChoiceSchema, storedTextSchema } from './stored-fields';

// The circumstances of one vehicle.

export const MOVEMENT_LABELS = {
    maneuver: 'Just before',
    direction: 'Heading',
    driverInjuries: "Driver's injuries",
};

export const MANEUVER_CHOICES = new Map([
    ['parked', 'Parked'],
    ['stopped', 'Stopped'],
    ['going_straight', 'Going straight'],
    ['slowing', 'Slowing'],
    ['turning_left', 'Turning left'],
    ['turning_right', 'Turning right'],
    ['changing_lanes', 'Changing lanes'],
    ['passing', 'Passing'],
    ['reversing', 'Reversing'],
    ['pulling_out', 'Pulling out'],
    ['parking', 'Parking'],
]);

export const DIRECTION_CHOICES = new Map([
    ['north', 'North'],
    ['east', 'East'],
    ['south', 'South'],
    ['west', 'West'],
]);

export const movementSchema = z.strictObject({
    maneuver: createChoiceSchema(MANEUVER_CHOICES),
    direction: createChoiceSchema(DIRECTION_CHOICES),
    driverInjuries: storedTextSchema,
});

export const EMPTY_MOVEMENT = movementSchema.parse({});

export const movementFormSchema = z.object({
    ...movementSchema.shape,
    driverInjuries: longTextSchema,
});

export function getMovementFacts(movement) {
    return createFacts(MOVEMENT_LABELS, movement, {
        maneuver: createChoiceFormatter(MANEUVER_CHOICES),
        direction: createChoiceFormatter(DIRECTION_CHOICES),
    });
}
