import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { readStoredRecords } from '../../../test/fakes/disk';
import {
    advanceTimers,
    createPhone,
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

test("the confirmation names the record's time", async () => {
    await renderRecords({});

    await userEvent.longPress(getButton('8 Jan 2027'));

    expect(
        screen.getByText(/The record of 8 Jan 2027, 5:42 PM/),
    ).toBeOnTheScreen();
});

test('a row shows the location on one line', async () => {
    await renderRecords({ locationText: 'Mill Road' });

    expect(screen.getByText('Mill Road')).toHaveProp('numberOfLines', 1);
});

test("the confirmation shows the record's location", async () => {
    await renderRecords({ locationText: 'Mill Road' });

    await userEvent.longPress(getButton('8 Jan 2027'));

    expect(screen.getByLabelText('Delete this record?')).toHaveTextContent(
        /Mill Road/,
    );
});

test('swiping a row closes the row that was open', async () => {
    await renderRecords({}, {});
    fireEvent(screen.getByText('8 Jan 2027'), 'swipeableOpenStartDrag');

    fireEvent(screen.getByText('9 Jan 2027'), 'swipeableOpenStartDrag');
    await advanceTimers(2000);

    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
});

test('a record that cannot be recovered is listed and can be deleted', async () => {
    const phone = createPhone();
    phone.disk.keyValues.set(
        'record:3f9a21c4-0000-4000-8000-000000000000',
        '{',
    );
    await renderApp(phone);

    await pressButtons(
        'All records',
        'Delete record 3F9A21C4',
        'Delete record',
    );

    expect(screen.getByText('No records yet')).toBeVisible();
});

describe('when the records cannot be listed', () => {
    async function renderFailedListing() {
        const phone = await createPhoneWithRecords({});
        const getAllKeys = jest
            .spyOn(phone.keyValueStorage, 'getAllKeys')
            .mockRejectedValue(new Error('The database is locked'));

        await renderApp(phone);

        return getAllKeys;
    }

    test.each([[[]], [['All records']]])(
        'the screen after %j shows an error',
        async (buttonNames) => {
            await renderFailedListing();

            await pressButtons(...buttonNames);

            expect(
                screen.getByText('Your records could not be opened'),
            ).toBeVisible();
            expect(screen.queryByText('No records yet')).toBeNull();
        },
    );

    test('"Try again" loads them', async () => {
        const getAllKeys = await renderFailedListing();
        getAllKeys.mockRestore();

        await pressButtons('Try again');

        expect(getButton('8 Jan 2027')).toBeVisible();
        expect(screen.queryByRole('alert')).toBeNull();
    });
});
