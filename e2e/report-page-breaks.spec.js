import { expect } from '@playwright/test';
import {
    LONGEST_DETAILS,
    LONGEST_LIST_ITEMS,
    LONGEST_PROFILE,
} from '../dev/sample-data/longest-details';
import { SAMPLE_CIRCUMSTANCES } from '../dev/sample-data/sample-circumstances';
import {
    SAMPLE_DETAILS,
    SAMPLE_PROFILE,
    SAMPLE_WITNESS,
} from '../dev/sample-data/sample-details';
import { getAllVehicles } from '../lib/domain/involved-vehicles';
import { getBodyText } from './support/read-pdf';
import { test } from './support/report-app';

function createParagraphs(paragraphCount) {
    return Array.from(
        { length: paragraphCount },
        (_, index) => `Paragraph ${index + 1}.`,
    ).join('\n\n');
}

/** Leaves dates as they are. */
function fillWithWideLetters(fields) {
    return Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [
            name,
            /^[\d-]+$/.test(value) ? value : 'W'.repeat(value.length),
        ]),
    );
}

async function readPageTexts(app, recordId) {
    return (await app.readReport(recordId)).pages.map(getBodyText);
}

test('typical details with two witnesses fit one page', async ({ app }) => {
    await app.actions.saveProfile(SAMPLE_PROFILE);

    const { id } = await app.addRecord(SAMPLE_DETAILS);

    await app.addListItems('witnesses', id, Array(2).fill(SAMPLE_WITNESS));

    expect(await readPageTexts(app, id)).toHaveLength(3);
});

test('a statement taller than a page starts under its heading', async ({
    app,
}) => {
    const { id } = await app.addRecord();

    await app.addListItems('witnesses', id, [
        { ...SAMPLE_WITNESS, statement: createParagraphs(29) },
    ]);

    expect((await readPageTexts(app, id))[1]).toMatch(
        /Witnesses .* Paragraph 1\./,
    );
});

test("each statement starts on the page of its witness's name", async ({
    app,
}) => {
    const { id } = await app.addRecord();
    const witness = { ...SAMPLE_WITNESS, statement: createParagraphs(15) };

    await app.addListItems('witnesses', id, Array(3).fill(witness));

    const pageTexts = await readPageTexts(app, id);

    expect(
        pageTexts.join('\n').match(/555-0178 Statement Paragraph 1\./g),
    ).toHaveLength(3);
});

test('notes taller than a page start under their heading', async ({ app }) => {
    const { id } = await app.addRecord({ notes: createParagraphs(60) });

    const pageTexts = await readPageTexts(app, id);

    expect(pageTexts[1]).toContain('Notes Paragraph 1.');
});

// Each count moves the following headings by less than their own height.
for (const paragraphCount of [4, 5, 6, 7, 8, 9, 10]) {
    test(`no heading ends a page, after a statement of ${paragraphCount} paragraphs`, async ({
        app,
    }) => {
        const { id } = await app.addRecord({ notes: createParagraphs(3) });

        await app.addListItems('witnesses', id, [
            { ...SAMPLE_WITNESS, statement: createParagraphs(paragraphCount) },
            SAMPLE_WITNESS,
        ]);

        expect((await readPageTexts(app, id)).join('\n')).not.toMatch(
            /(555-0178|Statement|Notes|timeline)$/m,
        );
    });
}

test('a continued comparison of the drivers names its columns again', async ({
    app,
}) => {
    await app.actions.saveProfile(LONGEST_PROFILE);

    const { id } = await app.addRecord({
        otherDriver: fillWithWideLetters(LONGEST_DETAILS.otherDriver),
        otherVehicle: fillWithWideLetters(LONGEST_DETAILS.otherVehicle),
    });

    expect((await readPageTexts(app, id))[2]).toMatch(
        /^Driver My details Other driver and vehicle Email/,
    );
});

test('a passenger on a later page has labeled values', async ({ app }) => {
    const { id } = await app.addRecord();

    await app.addListItems(
        'people',
        id,
        Array(20).fill({ ...LONGEST_LIST_ITEMS.people, name: 'Ada' }),
    );

    expect((await readPageTexts(app, id))[2]).toMatch(
        /^Person \d+ Ada .{20} Where they were On foot or cycling Hurt/,
    );
});

test('a section starts below a few lines that overflow the previous one', async ({
    app,
}) => {
    const { id } = await app.addRecord({ notes: createParagraphs(12) });

    expect((await readPageTexts(app, id))[2]).toContain(
        'Paragraph 12. Evidence timeline',
    );
});

test('no page break divides the damage of any of 22 vehicles', async ({
    app,
}) => {
    const { id } = await app.addRecord();

    await app.addListItems(
        'additionalParties',
        id,
        Array(20).fill({ vehicle: { color: 'Red' } }),
    );
    await app.actions.updateRecord(id, {
        damage: Object.fromEntries(
            getAllVehicles(app.getRecord(id)).map((vehicle) => [
                vehicle.id,
                SAMPLE_CIRCUMSTANCES.damage.other,
            ]),
        ),
    });

    const pageTexts = await readPageTexts(app, id);

    expect(
        pageTexts
            .join('\n')
            .match(/(car|vehicle \d+) DAMAGED AREAS .*? headlight/g),
    ).toHaveLength(22);
});

test('a witness on a later page is labeled as one', async ({ app }) => {
    const { id } = await app.addRecord();

    await app.addListItems('witnesses', id, Array(20).fill(SAMPLE_WITNESS));

    expect((await readPageTexts(app, id))[2]).toMatch(/^Witness \d+ Priya/);
});
