import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { readStoredRecords } from '../../../test/fakes/disk';
import {
    createPhoneWithRecords,
    getButton,
    getTexts,
    pressButtons,
    renderApp,
} from '../../../test/render-app';

async function renderRecords(...recordOptions) {
    const phone = await renderApp(
        await createPhoneWithRecords(...recordOptions),
    );

    await pressButtons('All records');

    return phone;
}

test('lists records newest first, with practice runs in their own section', async () => {
    await renderRecords({}, { isPractice: true }, {});

    expect(getTexts(/Jan 2027|Accidents|Practice/)).toEqual([
        'Accidents',
        '10 Jan 2027',
        '8 Jan 2027',
        'Practice',
        '9 Jan 2027',
        'Practice',
    ]);
});

test('a row shows the time, the photo count and the status', async () => {
    await renderRecords({ steps: ['plate', 'damage'] });

    expect(getButton('8 Jan 2027')).toHaveTextContent(
        /Needs details.*5:42 PM · 2 photos/,
    );
});

test.each([
    ['a long press', (row) => userEvent.longPress(row)],
    [
        'the accessibility action',
        (row) =>
            fireEvent(row, 'accessibilityAction', {
                nativeEvent: { actionName: 'delete' },
            }),
    ],
])('%s deletes a record after a confirmation', async (_, requestDeletion) => {
    await renderRecords({});

    await requestDeletion(getButton('8 Jan 2027'));
    await pressButtons('Delete record');

    expect(screen.getByText('No records yet')).toBeVisible();
});

test('Cancel keeps the record', async () => {
    const phone = await renderRecords({});

    await userEvent.longPress(getButton('8 Jan 2027'));
    await pressButtons('Cancel');

    expect(readStoredRecords(phone.disk)).toHaveLength(1);
});

test('renders at most 20 rows of 100 records', async () => {
    await renderRecords(...Array(100).fill({}));

    expect(getTexts(/2027/).length).toBeLessThanOrEqual(20);
});
