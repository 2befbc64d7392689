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
    };
}

function createVehicleTexts(number) {
    return {
        Plate: `KX-48${number}`,
        Make: `Toyota ${number}`,
        Model: `Corolla ${number}`,
        Color: `Silver ${number}`,
    };
}

/**
 * `sectionTitle` names the part of Record detail that shows the form's values.
 * A list item shows its labels only in its editor, which `rowName` opens.
 * `dates` holds `[picker value, displayed value]`.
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
    },
    {
        buttonName: /^Add the other driver Name/,
        sectionTitle: 'Other driver',
        texts: createDriverTexts(1),
    },
    {
        buttonName: /^Add the other vehicle/,
        sectionTitle: 'Other vehicle',
        texts: createVehicleTexts(1),
    },
    {
        buttonName: 'Another vehicle',
        rowName: /^Other vehicle 2/,
        texts: { ...createVehicleTexts(2), ...createDriverTexts(2) },
    },
    {
        buttonName: /^Add my vehicle/,
        sectionTitle: 'My vehicle',
        texts: { ...createDriverTexts(3), ...createVehicleTexts(3) },
        dates: { 'Policy expiry': ['2027-09-30', '30 Sep 2027'] },
    },
    {
        buttonName: /^Add a witness/,
        rowName: /^Priya Nair/,
        texts: {
            Name: 'Priya Nair',
            Phone: '202 555 0104',
            Statement: 'I was at the bus stop.',
        },
    },
    {
        buttonName: 'Passenger or other person',
        rowName: /^Ada Okafor/,
        texts: { Name: 'Ada Okafor', Phone: '202 555 0105' },
        choices: { 'Where they were': 'In my car', Hurt: 'No' },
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
];

/** Returns `[label, displayed value]` for each field of a form. */
export function getDisplayedFields({ texts, choices, dates = {} }) {
    return [
        ...Object.entries({ ...texts, ...choices }),
        ...Object.entries(dates).map(([label, [, text]]) => [label, text]),
    ];
}
