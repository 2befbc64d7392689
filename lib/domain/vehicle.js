import { z } from 'zod';
import { createFacts, createSupplementaryFacts } from './facts';
import {
    longTextSchema,
    plateSchema,
    shortTextSchema,
    vinSchema,
    yearSchema,
} from './field-schemas';
import { storedTextSchema } from './stored-fields';

export const VEHICLE_TITLE = 'Vehicle';
export const OTHER_VEHICLE_TITLE = 'Other vehicle';

export const VEHICLE_LABELS = {
    plate: 'Plate',
    make: 'Make',
    model: 'Model',
    color: 'Color',
};

export const MORE_VEHICLE_LABELS = {
    year: 'Year',
    vin: 'VIN',
    plateRegion: 'Plate state or country',
    owner: 'Owner and address, if not the driver',
};

export const vehicleSchema = z.strictObject({
    plate: storedTextSchema,
    make: storedTextSchema,
    model: storedTextSchema,
    color: storedTextSchema,
    year: storedTextSchema,
    vin: storedTextSchema,
    plateRegion: storedTextSchema,
    owner: storedTextSchema,
});

export const EMPTY_VEHICLE = vehicleSchema.parse({});

export const vehicleFormSchema = z.object({
    plate: plateSchema,
    make: shortTextSchema,
    model: shortTextSchema,
    color: shortTextSchema,
    year: yearSchema,
    vin: vinSchema,
    plateRegion: shortTextSchema,
    owner: longTextSchema,
});

export function getVehicleFacts(vehicle) {
    return [
        ...createFacts(VEHICLE_LABELS, vehicle),
        ...createSupplementaryFacts(MORE_VEHICLE_LABELS, vehicle),
    ];
}
