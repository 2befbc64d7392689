// Record detail and the profile repeat these actions.

export const SHOW_DETAILS_LABEL = 'Show my details';
export const LOCATION_HINT = 'Street, junction or landmark';

/** ListRow props. */
export const ADD_WITNESS_ROW = {
    icon: 'addPerson',
    title: 'Add a witness',
    subtitle: 'A name and phone number',
};
