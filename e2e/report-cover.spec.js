import { expect } from '@playwright/test';
import { SAMPLE_CIRCUMSTANCES } from '../dev/sample-data/sample-circumstances';
import {
    SAMPLE_DETAILS,
    SAMPLE_PROFILE,
} from '../dev/sample-data/sample-details';
import { policeSchema } from '../lib/domain/police';
import { safetySchema } from '../lib/domain/safety';
import { createImages, getImageSize, test } from './support/report-app';

const RESTORED_AT = '2027-02-21T14:14:02.000Z';
const NOBODY_HURT = safetySchema.parse({ injured: 'no' });

async function readCoverText(app, recordId) {
    return (await app.readReport(recordId)).pages[0].text;
}

test('the cover names both parties and their policies', async ({ app }) => {
    await app.actions.saveProfile(SAMPLE_PROFILE);

    const { id } = await app.addRecord(SAMPLE_DETAILS);

    expect(await readCoverText(app, id)).toMatch(
        /Reported by Other driver Name Sam Okafor Jordan Reyes .* Plate KX-481 7TRW-204 .* Policy number EM-88-120455 HX-55-301877/,
    );
});

test('the cover names a further vehicle', async ({ app }) => {
    const { id } = await app.addRecord();

    await app.addListItems('additionalParties', id, [
        { driver: { name: 'Lee Park' }, vehicle: { plate: 'AB-123' } },
    ]);

    expect(await readCoverText(app, id)).toContain(
        '1 more vehicle Lee Park, AB-123',
    );
});

test('the cover has the claim number and the police number', async ({
    app,
}) => {
    const { id } = await app.addRecord({
        claim: SAMPLE_CIRCUMSTANCES.claim,
        police: policeSchema.parse({ reportNumber: '27-114' }),
    });

    expect(await readCoverText(app, id)).toContain(
        'CLAIM NUMBER CL-27-004418 POLICE REPORT NUMBER 27-114',
    );
});

test('the cover has an injury and the safety answer that differs from it', async ({
    app,
}) => {
    const { id } = await app.addRecord({
        movements: SAMPLE_CIRCUMSTANCES.movements,
        safety: NOBODY_HURT,
    });

    expect(await readCoverText(app, id)).toContain(
        'INJURIES Recorded for 1 person Neck pain since the next morning. The safety answer to "Is anyone hurt?" was "No".',
    );
});

test('the cover says when the record was restored', async ({ app }) => {
    const { id } = await app.addRecord({ restoredAt: RESTORED_AT });

    expect(await readCoverText(app, id)).toContain(
        'Restored from a saved copy on 21 Feb 2027, 09:14:02',
    );
});

test('the cover prints an edited time with the original and the reason', async ({
    app,
}) => {
    const { id } = await app.addRecord();

    await app.actions.editAccidentTime(id, {
        accidentAt: '2027-01-08T22:40:00.000Z',
        reason: 'I moved the car first',
    });
    app.phone.clock.setUtcOffsetMinutes(345);

    expect(await readCoverText(app, id)).toContain(
        'Friday 8 January 2027, 17:40 (UTC−05:00) Edited. Originally 8 Jan 2027, 17:42:10. Reason: I moved the car first',
    );
});

test('another photo replaces a lost wide view', async ({ app }) => {
    const { id, photos } = await app.addRecord({
        steps: ['scene_wide', 'other_license', 'damage'],
        images: await createImages(3),
    });

    await app.phone.fileStorage.remove(photos[0].filePath);

    expect((await app.readReport(id)).pages[0].images).toMatchObject([
        { pixelWidth: getImageSize(2).width },
    ]);
});

test('the cover has no placeholder when its only photo is lost', async ({
    app,
}) => {
    const { id, photos } = await app.addCaptionedRecord(['']);

    await app.phone.fileStorage.remove(photos[0].filePath);

    expect(await readCoverText(app, id)).not.toContain('missing');
});
