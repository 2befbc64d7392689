import * as fc from 'fast-check';
import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import { circumstancesFormSchema } from '../../lib/domain/circumstances';
import { claimFormSchema } from '../../lib/domain/claim';
import { damageFormSchema } from '../../lib/domain/damage';
import { createDriverFormSchema } from '../../lib/domain/driver';
import { locationFormSchema } from '../../lib/domain/location';
import { movementFormSchema } from '../../lib/domain/movement';
import { notesFormSchema } from '../../lib/domain/notes';
import { personFormSchema } from '../../lib/domain/person';
import { photoFormSchema } from '../../lib/domain/photo';
import { policeFormSchema } from '../../lib/domain/police';
import { createProfileFormSchema } from '../../lib/domain/profile';
import { safetySchema } from '../../lib/domain/safety';
import { addItem, createSketch } from '../../lib/domain/sketch-edits';
import { vehicleFormSchema } from '../../lib/domain/vehicle';
import { witnessFormSchema } from '../../lib/domain/witness';
import { createFakeClock } from '../fakes/clock';

// For a field that rejects arbitrary text, the first of these that it accepts.
const FALLBACK_VALUES = [
    '+1 (202) 555-0143',
    '2019',
    '1984-09-30',
    ['rear'],
    'mine',
];

const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('Line 1\n\n  Line 2', 'وثيقة ١٢', '"<b>\\', 'ΐ 12'),
);

function listChoices(fieldSchema) {
    return fieldSchema.unwrap
        ? listChoices(fieldSchema.unwrap())
        : [...(fieldSchema.values ?? [true, false])];
}

function createFieldArbitrary(fieldSchema) {
    return fc
        .tuple(textArbitrary, fc.constantFrom(...listChoices(fieldSchema)))
        .map(
            (candidates) =>
                [...candidates, ...FALLBACK_VALUES]
                    .map((value) => fieldSchema.safeParse(value))
                    .find(({ success }) => success).data,
        );
}

/** What a form can save. A new field of the form is included. */
function createFormArbitrary({ shape }) {
    return fc.record(
        Object.fromEntries(
            Object.entries(shape).map(([name, fieldSchema]) => [
                name,
                createFieldArbitrary(fieldSchema),
            ]),
        ),
    );
}

function createListArbitrary(itemArbitrary) {
    return fc.array(itemArbitrary, { maxLength: 4 });
}

const formClock = createFakeClock();
const driverArbitrary = createFormArbitrary(createDriverFormSchema(formClock));
const vehicleArbitrary = createFormArbitrary(vehicleFormSchema);

export const recordInputArbitrary = fc.record({
    isPractice: fc.boolean(),
    utcOffsetMinutes: fc.integer({ min: -12 * 60, max: 14 * 60 }),
    profile: createFormArbitrary(createProfileFormSchema(formClock)),
    location: createFormArbitrary(locationFormSchema),
    notes: createFormArbitrary(notesFormSchema),
    sections: fc.record({
        safety: createFormArbitrary(safetySchema),
        otherDriver: driverArbitrary,
        otherVehicle: vehicleArbitrary,
        police: createFormArbitrary(policeFormSchema),
        claim: createFormArbitrary(claimFormSchema),
        circumstances: createFormArbitrary(circumstancesFormSchema),
        movements: fc.record({ mine: createFormArbitrary(movementFormSchema) }),
        damage: fc.record({ other: createFormArbitrary(damageFormSchema) }),
        sketch: fc.constantFrom(
            null,
            addItem(createSketch(['mine', 'other']), { type: 'arrow' }),
        ),
    }),
    lists: fc.record({
        additionalParties: createListArbitrary(
            fc.record({ driver: driverArbitrary, vehicle: vehicleArbitrary }),
        ),
        people: createListArbitrary(createFormArbitrary(personFormSchema)),
        witnesses: createListArbitrary(createFormArbitrary(witnessFormSchema)),
    }),
    photos: createListArbitrary(
        fc.record({
            // Null imports the photo.
            step: fc.option(fc.constantFrom(...Object.keys(CAPTURE_STEPS))),
            fileDate: fc.constantFrom(null, '2027-01-08T17:47:03'),
            elapsedSeconds: fc.integer({ min: -3600, max: 86_400 }),
            fields: createFormArbitrary(photoFormSchema),
        }),
    ),
    editedAccidentTime: fc.option(
        fc.date({
            min: new Date('1900-01-01'),
            max: new Date('2027-01-01'),
            noInvalidDate: true,
        }),
    ),
});

/** Enters a value of recordInputArbitrary, and resolves with the record. */
export async function addGeneratedRecord(app, input) {
    const { actions, phone } = app;

    phone.clock.setUtcOffsetMinutes(input.utcOffsetMinutes);
    await actions.saveProfile(input.profile);

    const { id } = await app.addRecord({
        isPractice: input.isPractice,
        ...input.location,
        ...input.notes,
        ...input.sections,
    });

    for (const [listName, items] of Object.entries(input.lists)) {
        for (const fields of items) {
            await app.addListItem(listName, id, fields);
        }
    }

    for (const { step, fileDate, elapsedSeconds, fields } of input.photos) {
        phone.clock.advanceSeconds(elapsedSeconds);

        const photo = step
            ? await app.takePhoto(id, step)
            : await app.importPhoto(id, { fileDate });

        await app.editPhoto(photo, fields);
    }

    if (input.editedAccidentTime) {
        await actions.editAccidentTime(id, {
            accidentAt: input.editedAccidentTime.toISOString(),
            reason: 'I moved the car first.',
        });
    }

    return app.getRecord(id);
}
