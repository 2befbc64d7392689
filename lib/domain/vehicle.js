import { z } from 'zod';
import { createFacts } from './facts';
import { plateSchema, shortTextSchema } from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const VEHICLE_TITLE = 'Vehicle';
export const OTHER_VEHICLE_TITLE = 'Other vehicle';

export const VEHICLE_LABELS = {
    plate: 'Plate',
    make: 'Make',
    model: 'Model',
    color: 'Color',
};

export const vehicleSchema = z.strictObject({
    plate: storedTextSchema,
    make: storedTextSchema,
    model: storedTextSchema,
    color: storedTextSchema,
});

export const EMPTY_VEHICLE = vehicleSchema.parse({});

export const vehicleFormSchema = z.object({
    plate: plateSchema,
    make: shortTextSchema,
    model: shortTextSchema,
    color: shortTextSchema,
});

export function getVehicleFacts(vehicle) {
    return createFacts(VEHICLE_LABELS, vehicle);
}
