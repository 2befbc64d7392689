export const EMPTY_PROFILE = {
    fullName: '',
    phone: '',
    address: '',
    licenseNumber: '',
    vehicleMake: '',
    vehicleModel: '',
    vehicleColor: '',
    plate: '',
    insurer: '',
    policyNumber: '',
    policyExpiry: null,
};

/** Ignores updatedAt. */
export function areProfilesEqual(firstProfile, secondProfile) {
    return Object.keys(EMPTY_PROFILE).every(
        (fieldName) => firstProfile[fieldName] === secondProfile[fieldName],
    );
}
