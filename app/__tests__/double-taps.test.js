// In each test, the second tap hits a control that the first tap revealed.
import { fireEvent, screen } from '@testing-library/react-native';
import { PARTY_TITLE } from '../../lib/domain/party';
import { PERSON_TITLE } from '../../lib/domain/person';
import { readStoredRecords } from '../../test/fakes/disk';
import {
    createPhoneWithRecords,
    fillFields,
    getButton,
    getStoredRecord,
    pressButtons,
    relaunchApp,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
    saveForm,
} from '../../test/render-app';
import { tapButtons } from '../../test/taps';

describe('a double tap does not confirm', () => {
    test('"Delete record"', async () => {
        const phone = await renderRecordDetail();

        await tapButtons(['Delete record', 'Delete record']);

        expect(readStoredRecords(phone.disk)).toHaveLength(1);
    });

    test('"Delete" in the records list', async () => {
        const phone = await renderApp(await createPhoneWithRecords({}));
        await pressButtons('All records');
        fireEvent(getButton(/8 Jan 2027/), 'swipeableOpenStartDrag');

        await tapButtons(['Delete', 'Delete record']);

        expect(readStoredRecords(phone.disk)).toHaveLength(1);
    });

    test.each([
        ['Delete witness', 'Add a witness'],
        ['Delete person', PERSON_TITLE],
        ['Delete vehicle', PARTY_TITLE],
    ])('%j', async (buttonName, openingButtonName) => {
        await renderRecordDetail();
        await saveForm(openingButtonName, { Name: 'Priya Nair' });
        await pressButtons(/Priya Nair/);

        await tapButtons([buttonName, buttonName]);

        expect(screen.getByText(/^Delete this \w+\?$/)).toBeOnTheScreen();
    });
});

test('"Keep going" does not answer the question below it', async () => {
    const phone = await renderApp();
    await pressButtons('I had an accident', 'Close');

    await tapButtons(['Keep going', 'No']);

    expect(getStoredRecord(phone).safety.injured).toBeNull();
});

test('"Keep going" does not skip the last step', async () => {
    const phone = await renderApp(
        await createPhoneWithRecords({ currentStep: 'road_signals' }),
    );
    await pressButtons('Finish now');

    await tapButtons(['Keep going', 'Skip']);

    expect(getStoredRecord(phone).status).toBe('capturing');
});

test('"Start a new record" does not answer its first question', async () => {
    await relaunchApp(await renderFirstCaptureStep());

    await tapButtons(['Start a new record', 'Yes']);

    expect(screen.getByText('Is anyone hurt?')).toBeVisible();
});

test('an answer does not also answer the next question', async () => {
    const phone = await renderApp();
    await pressButtons('I had an accident');

    await tapButtons(['No', "Yes, I'm safe"]);

    expect(getStoredRecord(phone).safety.safePlace).toBeNull();
});

test('Back on the second question does not open the exit sheet', async () => {
    await renderApp();
    await pressButtons('I had an accident', 'No');

    await tapButtons(['Back', 'Close']);

    expect(screen.queryByText('Finish the guide?')).toBeNull();
});

test.each([
    ['Skip', [], 'other_license'],
    ['Next', ['plate', 'other_license'], 'other_license'],
    ['Back', [], 'other_car'],
])('%s moves one step', async (buttonName, steps, expectedStep) => {
    const phone = await renderApp(
        await createPhoneWithRecords({ currentStep: 'plate', steps }),
    );

    await tapButtons([buttonName, buttonName]);

    expect(getStoredRecord(phone).currentStep).toBe(expectedStep);
});

test('"Retake photo" does not press the shutter', async () => {
    const phone = await renderRecordDetail({ steps: ['damage'] });
    await pressButtons('View photo: Damage', 'Retake');

    await tapButtons(['Retake photo', 'Take photo']);

    expect(phone.camera.takePicture).not.toHaveBeenCalled();
});

test('Save does not open the report', async () => {
    await renderRecordDetail();
    await pressButtons('Add notes');
    await fillFields({ Notes: 'Wet road' });

    await tapButtons(['Save', 'Preview report']);

    expect(getButton('Preview report')).toBeVisible();
});
