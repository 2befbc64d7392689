import { screen } from '@testing-library/react-native';
import { EMPTY_DRIVER } from '../../../lib/domain/driver';
import { EMPTY_VEHICLE } from '../../../lib/domain/vehicle';
import { IDLE_DELAY_MS } from '../../../lib/store/report-copy-scheduler';
import { searchDisk } from '../../../test/fakes/disk';
import { repeatStep } from '../../../test/launch-store';
import {
    advanceTimers,
    createPhoneWithRecords,
    getButton,
    getTexts,
    pressButtons,
    queryThumbnails,
    renderApp,
    renderRecordDetail,
} from '../../../test/render-app';

test.each([
    ["the other driver's name and the other car's plate", {}],
    [
        "the other car's plate",
        { otherDriver: { ...EMPTY_DRIVER, name: 'Jordan' } },
    ],
    [
        "the other driver's name",
        { otherVehicle: { ...EMPTY_VEHICLE, plate: 'AB 1' } },
    ],
])('asks for %s when that is missing', async (missingDetails, fields) => {
    await renderRecordDetail(fields);

    expect(
        getButton(`Add ${missingDetails} to complete this record.`),
    ).toBeVisible();
});

test.each([
    ['a move to UTC+05:45', 345],
    ['daylight saving', -240],
])('%s does not change the displayed time', async (_, utcOffsetMinutes) => {
    const phone = await createPhoneWithRecords({});

    phone.clock.setUtcOffsetMinutes(utcOffsetMinutes);
    await renderApp(phone);
    await pressButtons('8 Jan 2027');

    expect(screen.getByText('Fri 8 Jan 2027, 5:42 PM')).toBeVisible();
});

test('the timeline stays in capture order when the clock moves backwards', async () => {
    const phone = await renderRecordDetail({ steps: ['damage'] });

    phone.clock.advanceSeconds(-24 * 3600 - 90);
    await pressButtons('Add more photos', 'Take photo', 'Done');

    expect(getTexts(/\d (after|before) accident/)).toEqual([
        '+00:30 after accident',
        '−01:00 before accident',
    ]);
});

describe('with 200 photos', () => {
    test.each([
        ['the record', 5, []],
        ['the full timeline', 20, ['Show all 200 photos']],
        ["the camera's strip", 20, ['Add more photos']],
    ])('%s renders at most %d', async (_, maxRowCount, buttonNames) => {
        await renderRecordDetail({ steps: repeatStep('extra', 200) });

        await pressButtons(...buttonNames);

        expect(queryThumbnails().length).toBeGreaterThan(0);
        expect(queryThumbnails().length).toBeLessThanOrEqual(maxRowCount);
    });
});

test('unused additions share one group instead of a section each', async () => {
    await renderRecordDetail();

    expect(
        screen.getAllByRole('heading').map(({ props }) => props.children),
    ).toEqual([
        'Accident record',
        'Accident time',
        'Safety answers',
        'Photos',
        'What happened',
        'Other driver',
        'Other vehicle',
        'Witnesses',
        'Location',
        'Notes',
        'My vehicle',
        'Add more',
        'Saved copy',
    ]);
});

test('deleting the record returns to Home', async () => {
    await renderRecordDetail({ steps: ['damage'] });

    await pressButtons('Delete record', 'Delete record');

    expect(screen.getByText('No records yet')).toBeVisible();
});

test('idle time creates the report copies that the record lacks', async () => {
    const phone = await renderRecordDetail({ steps: ['damage'] });

    await advanceTimers(IDLE_DELAY_MS);

    expect(searchDisk(phone.disk, 'reduced-')).toHaveLength(1);
});
