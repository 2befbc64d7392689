import { z } from 'zod';
import { createDriverFormSchema, driverSchema, getDriverFacts } from './driver';
import {
    getVehicleFacts,
    OTHER_VEHICLE_TITLE,
    vehicleFormSchema,
    vehicleSchema,
} from './vehicle';

// A party is a vehicle with its driver.

export const PARTY_TITLE = 'Another vehicle';
export const PARTIES_TITLE = 'More vehicles';

export const partySchema = z.strictObject({
    driver: driverSchema.prefault({}),
    vehicle: vehicleSchema.prefault({}),
});

export const EMPTY_PARTY = partySchema.parse({});

export function createPartyFormSchema(clock) {
    const driverFormSchema = createDriverFormSchema(clock);

    return vehicleFormSchema
        .extend(driverFormSchema.shape)
        .transform((values) => ({
            driver: driverFormSchema.parse(values),
            vehicle: vehicleFormSchema.parse(values),
        }));
}

export function getPartyFacts({ driver, vehicle }) {
    return [...getDriverFacts(driver), ...getVehicleFacts(vehicle)];
}

/** otherVehicle is the first other vehicle, so the numbers start at 2. */
export function getPartyTitle(partyIndex) {
    return `${OTHER_VEHICLE_TITLE} ${partyIndex + 2}`;
}
