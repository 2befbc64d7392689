import { z } from 'zod';

export const MY_VEHICLE_ID = 'mine';
export const OTHER_VEHICLE_ID = 'other';

/** Any further vehicle has the id of its item in additionalParties. */
export const vehicleIdSchema = z.union([
    z.literal([MY_VEHICLE_ID, OTHER_VEHICLE_ID]),
    z.uuid(),
]);
