import { launchStore } from '../../../test/launch-store';
import { ListLimitError } from '../../domain/errors';
import { LIST_LIMITS } from '../../domain/list-limits';

async function launchWithItems(listName, fields, itemCount = 1) {
    const app = await launchStore();
    const { id: recordId } = await app.addRecord();
    const item = await app.addListItem(listName, recordId, fields);
    const otherItems = Array.from({ length: itemCount - 1 }, () => ({
        ...item,
        id: app.phone.crypto.createId(),
    }));

    await app.actions.updateRecord(recordId, {
        [listName]: [item, ...otherItems],
    });

    return { ...app, item, recordId };
}

test('saving under the same id again updates the item', async () => {
    const { actions, getRecord, item, recordId } = await launchWithItems(
        'witnesses',
        { name: 'Priya' },
    );

    await actions.saveListItem('witnesses', item, { phone: '555 0178' });

    expect(getRecord(recordId).witnesses).toEqual([
        { ...item, phone: '555 0178' },
    ]);
});

describe.each([
    ['witnesses', { name: 'Priya' }, { name: '' }],
    ['people', { injured: 'no' }, { injured: null }],
    ['additionalParties', { vehicle: { make: 'Norda' } }, { vehicle: {} }],
])('in %s', (listName, fields, emptyFields) => {
    const limit = LIST_LIMITS[listName];

    test('an item whose fields are all cleared is removed', async () => {
        const app = await launchWithItems(listName, fields);

        await app.actions.saveListItem(listName, app.item, emptyFields);

        expect(app.getRecord(app.recordId)[listName]).toEqual([]);
    });

    test('an item can be added up to the limit', async () => {
        const app = await launchWithItems(listName, fields, limit - 1);

        await app.addListItem(listName, app.recordId, fields);

        expect(app.getRecord(app.recordId)[listName]).toHaveLength(limit);
    });

    test('an item above the limit is rejected', async () => {
        const app = await launchWithItems(listName, fields, limit);

        const addition = app.addListItem(listName, app.recordId, fields);

        await expect(addition).rejects.toThrow(ListLimitError);
    });
});

test('a stored list above its limit opens and can be edited', async () => {
    const { item, recordId, relaunch } = await launchWithItems(
        'witnesses',
        { name: 'Priya' },
        LIST_LIMITS.witnesses + 1,
    );
    const { actions, getRecord } = await relaunch();

    await actions.saveListItem('witnesses', item, { name: 'Sam' });

    expect(getRecord(recordId).witnesses[0].name).toBe('Sam');
});
