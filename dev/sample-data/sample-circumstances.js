// Everything here is invented.

function createItem(id, type, [x, y, rotation], fields) {
    return { id, type, x, y, rotation, vehicleId: null, text: '', ...fields };
}

export const SAMPLE_CIRCUMSTANCES = {
    claim: {
        number: 'CL-27-004418',
        contact: 'Dana Whitfield, (202) 555-0190',
        vehicleLocation: 'Fairview Body Works',
    },
    circumstances: {
        account:
            'I had stopped at the light on Mill Road, facing north. The other car came from behind and hit my rear bumper.',
        otherPartyStatus: 'gave_details',
        otherVehicleDescription: '',
        otherProperty: '',
        weather: 'clear',
        lighting: 'twilight',
        roadSurface: 'dry',
        locationType: 'intersection',
        trafficControl: 'traffic_light',
    },
    movements: {
        mine: {
            maneuver: 'stopped',
            direction: 'north',
            driverInjuries: 'Neck pain since the next morning.',
        },
        other: { maneuver: 'slowing', direction: 'north', driverInjuries: '' },
    },
    damage: {
        mine: {
            zones: ['rear_left', 'rear'],
            firstImpactZone: 'rear',
            description: 'Bumper pushed in and left tail light broken.',
        },
        other: {
            zones: ['front', 'front_right'],
            firstImpactZone: 'front',
            description: 'Bumper and right headlight.',
        },
    },
    sketch: {
        layout: 'crossing',
        items: [
            createItem(1, 'vehicle', [209, 262, 0], { vehicleId: 'mine' }),
            createItem(2, 'vehicle', [203, 327, 0], { vehicleId: 'other' }),
            createItem(3, 'impact', [208, 295, 0]),
            createItem(4, 'arrow', [250, 326, 0]),
            createItem(5, 'signal', [252, 266, 0]),
            createItem(6, 'label', [62, 112, 0], { text: 'Alder Street' }),
            createItem(7, 'label', [112, 304, 270], { text: 'Mill Road' }),
        ],
    },
};
