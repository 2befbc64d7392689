import { applyChanges, listChanges } from '../field-changes';

const SAVED_VALUES = {
    name: 'Lee',
    damage: { mine: { zones: ['front'] }, other: { zones: [] } },
    sketch: null,
};

test('lists only the changed fields', () => {
    expect(listChanges(SAVED_VALUES, { ...SAVED_VALUES, name: '' })).toEqual([
        { path: ['name'], savedValue: 'Lee', value: '' },
    ]);
});

test.each([
    [
        'a nested array',
        { damage: { mine: { zones: [] }, other: { zones: ['rear'] } } },
    ],
    ['a removed key', { damage: { mine: { zones: ['front'] } } }],
    ['an object that was null', { sketch: { items: [{ x: 1, y: 2 }] } }],
])('restores %s from JSON', (_, fields) => {
    const values = { ...SAVED_VALUES, ...fields };

    const json = JSON.stringify(listChanges(SAVED_VALUES, values));

    expect(applyChanges(SAVED_VALUES, JSON.parse(json))).toEqual(values);
});

test('keeps a nested field that was saved after the changes', () => {
    const changes = listChanges(SAVED_VALUES, {
        ...SAVED_VALUES,
        damage: { ...SAVED_VALUES.damage, mine: { zones: [] } },
    });
    const laterDamage = { ...SAVED_VALUES.damage, other: { zones: ['rear'] } };

    const { damage } = applyChanges(
        { ...SAVED_VALUES, damage: laterDamage },
        changes,
    );

    expect(damage).toEqual({ mine: { zones: [] }, other: { zones: ['rear'] } });
});

test('a later save of the same field supersedes its change', () => {
    const changes = listChanges({ phone: '' }, { phone: '202' });

    expect(applyChanges({ phone: '202 555 0143' }, changes)).toEqual({
        phone: '202 555 0143',
    });
});

test('does not restore a field of a deleted object', () => {
    const changes = listChanges(
        { third: { note: '' } },
        { third: { note: 'Dent' } },
    );

    expect(applyChanges({}, changes)).toEqual({});
});

test('a later mutation of the values does not alter a change', () => {
    const values = { items: [{ x: 1 }] };
    const [change] = listChanges({ items: [] }, values);

    values.items[0].x = 2;

    expect(change.value).toEqual([{ x: 1 }]);
});
