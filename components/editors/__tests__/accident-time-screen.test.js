import { screen } from '@testing-library/react-native';
import {
    fillFields,
    getButton,
    getStoredRecord,
    pressButtons,
    renderRecordDetail,
} from '../../../test/render-app';

// The record began on 8 January at 17:42, and the clock is one day later.
async function submitTimeEdit({
    date = '2027-01-08',
    time,
    reason = 'I moved the car first',
}) {
    const phone = await renderRecordDetail({ steps: ['damage'] });

    await pressButtons('Edit accident time', /^Date/, /^Time/);
    await fillFields({
        'Date picker': date,
        'Time picker': time,
        Reason: reason,
    });
    await pressButtons('Save');

    return phone;
}

test('keeps the original and the reason, and recomputes the offsets', async () => {
    const phone = await submitTimeEdit({ time: '17:40' });

    await pressButtons('Change time');

    expect(getStoredRecord(phone)).toMatchObject({
        accidentAt: '2027-01-08T22:40:00.000Z',
        accidentAtEdited: {
            original: '2027-01-08T22:42:10.000Z',
            reason: 'I moved the car first',
        },
        photos: [{ offsetSeconds: 160 }],
    });
});

test('allows one edit only', async () => {
    await submitTimeEdit({ time: '17:40' });

    await pressButtons('Change time');

    expect(screen.getByText('Fri 8 Jan 2027, 5:40 PM')).toBeVisible();
    expect(screen.queryByLabelText('Edit accident time')).toBeNull();
});

test('an unchanged minute does not use up the edit', async () => {
    await submitTimeEdit({ time: '17:42' });

    expect(getButton('Edit accident time')).toBeVisible();
});

test.each([
    [{ time: '17:40', reason: ' ' }, 'Give a reason for the change.'],
    [{ date: '2027-01-10', time: '08:00' }, 'This date is in the future.'],
    [{ date: '2027-01-09', time: '17:43' }, 'This time is in the future.'],
])('rejects %j with %j', async (edit, expectedError) => {
    await submitTimeEdit(edit);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});
