import { expect } from '@playwright/test';
import { SAMPLE_CIRCUMSTANCES } from '../dev/sample-data/sample-circumstances';
import {
    SAMPLE_DETAILS,
    SAMPLE_PROFILE,
} from '../dev/sample-data/sample-details';
import { circumstancesSchema } from '../lib/domain/circumstances';
import { test } from './support/report-app';

test.describe('the "What happened" page', () => {
    async function readSamplePage(app) {
        await app.actions.saveProfile(SAMPLE_PROFILE);

        const { id } = await app.addRecord({
            ...SAMPLE_DETAILS,
            ...SAMPLE_CIRCUMSTANCES,
        });

        return (await app.readReport(id)).pages[2];
    }

    for (const [title, expectedText] of [
        [
            "marks the account as the user's own",
            'What happened As stated by the person who made this record. I had stopped',
        ],
        ["has the sketch's labels as text", 'Me 1 Alder Street Mill Road'],
        [
            'explains the sketch',
            'The top may not be north. Me My car, KX-481 1 Other car, 7TRW-204 Impact Signal',
        ],
        [
            "has each vehicle's movement",
            'Just before Heading My car Stopped North Other car Slowing North',
        ],
        [
            "has a vehicle's damage under its name",
            'Other car, 7TRW-204 DAMAGED AREAS Front, front right HIT FIRST Front',
        ],
    ]) {
        test(title, async ({ app }) => {
            expect((await readSamplePage(app)).text).toContain(expectedText);
        });
    }

    test('has no bitmap', async ({ app }) => {
        expect((await readSamplePage(app)).images).toEqual([]);
    });
});

for (const [otherPartyStatus, expectedText] of [
    ['unknown', 'The other driver left or is unknown.'],
    ['none', 'No other vehicle was involved.'],
]) {
    test.describe(`with otherPartyStatus "${otherPartyStatus}"`, () => {
        const circumstances = circumstancesSchema.parse({ otherPartyStatus });

        test.beforeEach(({ app }) => app.actions.saveProfile(SAMPLE_PROFILE));

        test('a sentence replaces the empty column on the cover and the details page', async ({
            app,
        }) => {
            const { id } = await app.addRecord({ circumstances });

            const [cover, detailsPage] = (await app.readReport(id)).pages;

            expect(cover.text).toContain(`EM-88-120455 ${expectedText}`);
            expect(detailsPage.text).toContain(`31 Dec 2027 ${expectedText}`);
        });

        test('a typed plate is still printed', async ({ app }) => {
            const { id } = await app.addRecord({
                circumstances,
                otherVehicle: SAMPLE_DETAILS.otherVehicle,
            });

            const [cover, detailsPage] = (await app.readReport(id)).pages;

            expect(cover.text).toContain('Plate KX-481 7TRW-204');
            expect(detailsPage.text).toContain('Plate KX-481 7TRW-204');
        });
    });
}
