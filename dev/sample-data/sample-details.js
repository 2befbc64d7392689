import { EMPTY_DRIVER } from '../../lib/domain/driver';
import { EMPTY_PROFILE } from '../../lib/domain/profile';
import { EMPTY_VEHICLE } from '../../lib/domain/vehicle';

// Every name and number here is invented.

export const SAMPLE_PROFILE = {
    ...EMPTY_PROFILE,
    fullName: 'Sam Okafor',
    phone: '(202) 555-0143',
    address: '4 Birch Lane, Fairview',
    licenseNumber: 'K 2291 0054',
    vehicleMake: 'Aster',
    vehicleModel: 'Linea',
    vehicleColor: 'Silver',
    plate: 'KX-481',
    insurer: 'Example Mutual',
    policyNumber: 'EM-88-120455',
    policyExpiry: '2027-12-31',
    email: 'sam@example.com',
    year: '2021',
    vin: 'EXAMPLE0000120455',
};

export const SAMPLE_DETAILS = {
    otherDriver: {
        ...EMPTY_DRIVER,
        name: 'Jordan Reyes',
        phone: '(202) 555-0126',
        address: '18 Alder Street, Fairview',
        licenseNumber: 'D 4410 2287',
        insurer: 'Harbor Example Insurance',
        policyNumber: 'HX-55-301877',
    },
    otherVehicle: {
        ...EMPTY_VEHICLE,
        make: 'Norda',
        model: 'Vela',
        color: 'Blue',
        plate: '7TRW-204',
        year: '2018',
    },
    locationText: 'Mill Road at Alder Street, Fairview',
    notes: 'Dry road, low sun. Both cars were moved to the curb after the photos.',
};

export const SAMPLE_WITNESS = {
    name: 'Priya Nair',
    phone: '(202) 555-0178',
    statement: 'I was waiting at the crossing and saw both cars stop.',
};

export const SAMPLE_CAPTIONS = {
    scene_wide: 'Both cars where they stopped',
    damage: 'My rear bumper and tail light',
    road_signals: 'The junction',
};
