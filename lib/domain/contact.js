/** The fields that a driver, a witness and any other person have in common. */
export const CONTACT_LABELS = { name: 'Name', phone: 'Phone' };

export const ADDRESS_LABEL = 'Address';
