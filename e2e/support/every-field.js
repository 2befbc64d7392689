// Every field of every form, each with a distinct value. The labels are
// literals, so that a wrong label in a section module fails the test.

function createDriverTexts(number) {
    return {
        Name: `Driver ${number}`,
        Phone: `202 555 010${number}`,
        Address: `${number} Birch Lane`,
        'License number': `LIC-${number}`,
        Insurer: `Mutual ${number}`,
        'Policy number': `POL-${number}`,
        Email: `driver${number}@example.com`,
        'License state or country': `Ohio ${number}`,
        'Policyholder, if not the driver': `Policyholder ${number}`,
        'Insurer code or green card number': `NAIC-${number}`,
    };
}

function createDriverDates(day) {
    return {
        'Date of birth': [`1984-03-0${day}`, `${day} Mar 1984`],
        'Policy start': [`2026-09-0${day}`, `${day} Sep 2026`],
        'Policy expiry': [`2027-09-0${day}`, `${day} Sep 2027`],
    };
}

function createVehicleTexts(number) {
    return {
        Plate: `KX-48${number}`,
        Make: `Toyota ${number}`,
        Model: `Corolla ${number}`,
        Color: `Silver ${number}`,
        Year: `201${number}`,
        VIN: `VIN000${number}`,
        'Plate state or country': `Utah ${number}`,
        'Owner and address, if not the driver': `Owner ${number}`,
    };
}

/**
 * `sectionTitle` names the part of Record detail that shows the form's values.
 * Any other form shows its labels only in its editor, which `rowName` opens.
 * `revealButtonName` shows the remaining fields of a new form, and
 * `revealOptionName` those of a reopened one.
 * `dates` holds `[picker value, displayed value]`.
 * `reportTexts` holds the report's text for a field that it words differently.
 */
export const FORMS = [
    {
        buttonName: 'Edit safety answers',
        sectionTitle: 'Safety answers',
        choices: { 'Anyone hurt': 'Not sure', 'In a safe place': 'Yes' },
    },
    {
        buttonName: /Add a caption/,
        rowName: /Looking north/,
        texts: { Caption: 'Looking north' },
        choices: { 'What does it show?': 'Road and signals' },
        reportTexts: { 'What does it show?': 'Photo 1 · Road and signals' },
    },
    {
        buttonName: /^Add the other driver Name/,
        sectionTitle: 'Other driver',
        revealButtonName: 'More details',
        texts: createDriverTexts(1),
        dates: createDriverDates(1),
    },
    {
        buttonName: /^Add the other vehicle/,
        sectionTitle: 'Other vehicle',
        revealButtonName: 'More details',
        texts: createVehicleTexts(1),
    },
    {
        buttonName: 'Another vehicle',
        rowName: /^Other vehicle 2/,
        revealButtonName: 'More details',
        texts: { ...createVehicleTexts(2), ...createDriverTexts(2) },
        dates: createDriverDates(2),
    },
    {
        buttonName: /^Add my vehicle/,
        sectionTitle: 'My vehicle',
        revealButtonName: 'More details',
        texts: { ...createDriverTexts(3), ...createVehicleTexts(3) },
        dates: createDriverDates(3),
    },
    {
        buttonName: /^Add a witness/,
        rowName: /^Priya Nair/,
        revealButtonName: 'More details',
        texts: {
            Name: 'Priya Nair',
            Phone: '202 555 0104',
            Statement: 'I was at the bus stop.',
            Address: '4 Birch Lane',
        },
    },
    {
        buttonName: 'Passenger or other person',
        rowName: /^Ada Okafor/,
        revealButtonName: 'More details',
        texts: {
            Name: 'Ada Okafor',
            Phone: '202 555 0105',
            Injuries: 'A cut hand',
            Address: '5 Birch Lane',
        },
        choices: {
            'Where they were': 'In another car',
            'Which car': 'Other vehicle 2',
            Hurt: 'Yes',
        },
    },
    {
        buttonName: 'Police',
        sectionTitle: 'Police',
        texts: {
            Agency: 'Fairview PD',
            'Report number': '27-000913',
            "Officer's name": 'Lee Park',
            'Badge number': 'B-4471',
        },
    },
    {
        buttonName: /^Add the location/,
        sectionTitle: 'Location',
        texts: { Location: 'Mill Road' },
    },
    {
        buttonName: /^Add notes/,
        sectionTitle: 'Notes',
        texts: { Notes: 'The road was wet.' },
    },
    {
        buttonName: 'Claim',
        sectionTitle: 'Claim',
        texts: {
            'Claim number': 'CL-4418',
            'Claim contact': 'Dana Whitfield',
            'Where my car is now': 'Body Works',
        },
    },
    {
        buttonName: /^Describe it/,
        rowName: /^I had stopped/,
        texts: {
            'In your own words': 'I had stopped.',
            'What you saw of the other vehicle': 'A white van',
            "Driver's injuries": 'Neck pain',
            'Anything else that was hit, and its owner': 'A fence',
        },
        choices: {
            'The other driver': 'Left or unknown',
            Weather: 'Rain',
            Light: 'Daylight',
            'Road surface': 'Wet',
            'Kind of place': 'Highway',
            'Traffic control': 'Stop sign',
            'Just before': 'Slowing',
            Heading: 'West',
        },
        reportTexts: {
            'In your own words': 'who made this record. I had stopped.',
            'The other driver': 'Other driver (left or unknown)',
            "Driver's injuries": 'Driver 3 Driver of my car Neck pain',
        },
    },
    {
        buttonName: /^Mark the damage/,
        rowName: /^My car Roof/,
        checkboxes: { 'Damaged areas': 'Roof' },
        texts: { 'Visible damage': 'A deep dent' },
        choices: { 'Hit first': 'Roof' },
    },
    {
        buttonName: /^Sketch the scene/,
        rowName: 'Edit sketch',
        revealButtonName: 'Add label',
        revealOptionName: 'Label: Alder Street',
        texts: { 'Label text': 'Alder Street' },
        choices: { 'Road layout': 'Crossing' },
        reportTexts: {
            'Label text': 'Me 1 2 Alder Street',
            'Road layout': 'Sketch, not to scale.',
        },
    },
];

/** Returns `[label, displayed value]` for each field of a form. */
export function getDisplayedFields({ texts, choices, checkboxes, dates = {} }) {
    return [
        ...Object.entries({ ...texts, ...choices, ...checkboxes }),
        ...Object.entries(dates).map(([label, [, text]]) => [label, text]),
    ];
}
