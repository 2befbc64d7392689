import { z } from 'zod';
import { createChoiceFormatter, createFacts } from './facts';
import { createMultilineSchema, longTextSchema } from './field-schemas';
import { createChoiceSchema, storedTextSchema } from './stored-fields';

export const CIRCUMSTANCES_TITLE = 'What happened';
export const CONDITIONS_TITLE = 'Road and weather';
export const OTHER_PROPERTY_TITLE = 'Anything else';

export const MAX_ACCOUNT_LENGTH = 2000;

export const CIRCUMSTANCE_LABELS = {
    account: 'In your own words',
    otherPartyStatus: 'The other driver',
    otherVehicleDescription: 'What you saw of the other vehicle',
    otherProperty: 'Anything else that was hit, and its owner',
};

export const CONDITION_LABELS = {
    weather: 'Weather',
    lighting: 'Light',
    roadSurface: 'Road surface',
    locationType: 'Kind of place',
    trafficControl: 'Traffic control',
};

export const OTHER_PARTY_CHOICES = new Map([
    ['gave_details', 'Gave details'],
    ['unknown', 'Left or unknown'],
    ['none', 'No other vehicle'],
]);

export const WEATHER_CHOICES = new Map([
    ['clear', 'Clear'],
    ['cloudy', 'Cloudy'],
    ['rain', 'Rain'],
    ['snow', 'Snow'],
    ['fog', 'Fog'],
    ['strong_wind', 'Strong wind'],
]);

export const LIGHTING_CHOICES = new Map([
    ['daylight', 'Daylight'],
    ['twilight', 'Dusk or dawn'],
    ['dark_lit', 'Dark, lit'],
    ['dark_unlit', 'Dark, unlit'],
]);

export const ROAD_SURFACE_CHOICES = new Map([
    ['dry', 'Dry'],
    ['wet', 'Wet'],
    ['snow_or_ice', 'Snow or ice'],
    ['gravel_or_mud', 'Gravel or mud'],
]);

export const LOCATION_TYPE_CHOICES = new Map([
    ['street', 'Street'],
    ['intersection', 'Intersection'],
    ['roundabout', 'Roundabout'],
    ['highway', 'Highway'],
    ['parking_lot', 'Parking lot'],
    ['private_property', 'Private property'],
]);

export const TRAFFIC_CONTROL_CHOICES = new Map([
    ['none', 'None'],
    ['traffic_light', 'Traffic light'],
    ['stop_sign', 'Stop sign'],
    ['yield_sign', 'Yield sign'],
    ['officer', 'Officer'],
]);

export const circumstancesSchema = z.strictObject({
    account: storedTextSchema,
    otherPartyStatus: createChoiceSchema(OTHER_PARTY_CHOICES),
    otherVehicleDescription: storedTextSchema,
    otherProperty: storedTextSchema,
    weather: createChoiceSchema(WEATHER_CHOICES),
    lighting: createChoiceSchema(LIGHTING_CHOICES),
    roadSurface: createChoiceSchema(ROAD_SURFACE_CHOICES),
    locationType: createChoiceSchema(LOCATION_TYPE_CHOICES),
    trafficControl: createChoiceSchema(TRAFFIC_CONTROL_CHOICES),
});

export const circumstancesFormSchema = z.object({
    ...circumstancesSchema.shape,
    account: createMultilineSchema(MAX_ACCOUNT_LENGTH),
    otherVehicleDescription: longTextSchema,
    otherProperty: longTextSchema,
});

export function getCircumstanceFacts(circumstances) {
    return createFacts(CIRCUMSTANCE_LABELS, circumstances, {
        otherPartyStatus: createChoiceFormatter(OTHER_PARTY_CHOICES),
    });
}

export function getConditionFacts(circumstances) {
    return createFacts(CONDITION_LABELS, circumstances, {
        weather: createChoiceFormatter(WEATHER_CHOICES),
        lighting: createChoiceFormatter(LIGHTING_CHOICES),
        roadSurface: createChoiceFormatter(ROAD_SURFACE_CHOICES),
        locationType: createChoiceFormatter(LOCATION_TYPE_CHOICES),
        trafficControl: createChoiceFormatter(TRAFFIC_CONTROL_CHOICES),
    });
}
