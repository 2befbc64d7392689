import { truncateCopy, truncateKey } from '../../../test/fakes/disk-damage';
import { launchStore } from '../../../test/launch-store';

let app;
let record;

beforeEach(async () => {
    app = await launchStore();
    record = await app.addRecord({ steps: ['scene_wide', 'damage'] });
});

/** Damages the key and the copy, so that only the sidecars are readable. */
function launchFromSidecars() {
    truncateKey(app.phone.disk, `record:${record.id}`);
    truncateCopy(app.phone.disk, `record:${record.id}`);

    return app.relaunch();
}

test('a record with a damaged key and copy is rebuilt from its photos', async () => {
    const { getRecord } = await launchFromSidecars();

    expect(getRecord(record.id)).toMatchObject({
        accidentAt: record.accidentAt,
        photos: record.photos,
        status: 'needs_details',
    });
});

test.each([{ subject: 'other_license' }, { isExcluded: true }])(
    'a rebuilt record keeps the photo edit %j and the capture order',
    async (fields) => {
        const editedPhoto = await app.editPhoto(record.photos[0], fields);

        const { getRecord } = await launchFromSidecars();

        expect(getRecord(record.id).photos).toEqual([
            editedPhoto,
            record.photos[1],
        ]);
    },
);

test('hasLostDetails of a rebuilt record persists across launches', async () => {
    await launchFromSidecars();

    const { getRecord } = await app.relaunch();

    expect(getRecord(record.id).hasLostDetails).toBe(true);
});
