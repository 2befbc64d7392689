import { screen } from '@testing-library/react-native';
import {
    chooseOptions,
    getStoredRecord,
    getTexts,
    pressButtons,
    renderRecordDetail,
} from '../../../test/render-app';

/** The record has two photos, and the first gets the subject. */
async function renderRecordWithSubject(subjectLabel) {
    const phone = await renderRecordDetail({ steps: ['other_car', 'damage'] });

    await pressButtons('Photo 1');
    await chooseOptions(subjectLabel);
    await pressButtons('Save');

    return phone;
}

test("the title is the photo's number", async () => {
    await renderRecordDetail({ steps: ['other_car', 'damage'] });

    await pressButtons('Photo 2');

    expect(screen.getByRole('heading', { name: 'Photo 2' })).toBeVisible();
});

test('a subject leaves the step unchanged', async () => {
    const phone = await renderRecordWithSubject('Damage to my car');

    expect(getStoredRecord(phone).photos[0]).toMatchObject({
        step: 'other_car',
        subject: 'my_damage',
    });
});

test('a license taken at another step appears above the driver form', async () => {
    await renderRecordWithSubject("Driver's license");

    await pressButtons('Add the other driver');

    expect(screen.getByLabelText("Photo: Driver's license")).toBeOnTheScreen();
});

test('paperwork keeps its position on the timeline and takes the last number', async () => {
    await renderRecordWithSubject('Paperwork');

    expect(getTexts(/^Photo \d$/)).toEqual(['Photo 2', 'Photo 1']);
});

describe('a retake', () => {
    async function renderRetake() {
        const phone = await renderRecordWithSubject('Paperwork');

        await pressButtons('View photo: Paperwork', 'Retake', 'Retake photo');

        return phone;
    }

    test('asks for the subject', async () => {
        await renderRetake();

        expect(screen.getByText('Retake: Paperwork')).toBeVisible();
    });

    test('keeps the subject', async () => {
        const phone = await renderRetake();

        await pressButtons('Take photo');

        expect(getStoredRecord(phone).photos.at(-1).subject).toBe('paperwork');
    });
});
