import { UNDECODABLE_IMAGE } from '../../../test/fakes/image-resizer';
import {
    createPickedPhoto,
    createPickedPhotos,
} from '../../../test/fakes/photo-picker';
import { repeatStep } from '../../../test/launch-store';
import { ListLimitError } from '../../domain/errors';
import { setUpImport } from './import-setup';

test("an imported photo has its import time and its file's date, but no offset", async () => {
    const fileDate = '2027-01-08T17:47:03';
    const app = await setUpImport([createPickedPhoto({ fileDate })]);

    await app.importPhotos();

    expect(app.getPhotos()).toMatchObject([
        {
            importedAt: app.phone.clock.getTimestamp(),
            fileDate,
            capturedAt: null,
            offsetSeconds: null,
        },
    ]);
});

test('editing the accident time gives an imported photo no offset', async () => {
    const app = await setUpImport(createPickedPhotos(1), { steps: ['damage'] });

    await app.importPhotos();
    await app.actions.editAccidentTime(app.recordId, {
        accidentAt: '2027-01-08T22:40:00.000Z',
        reason: 'Started late',
    });

    expect(app.getPhotos()).toMatchObject([
        { offsetSeconds: 160 },
        { offsetSeconds: null },
    ]);
});

test('reports progress before each photo', async () => {
    const app = await setUpImport(createPickedPhotos(2));
    const onProgress = jest.fn();

    await app.importPhotos({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
        { completedCount: 0, totalCount: 2 },
        { completedCount: 1, totalCount: 2 },
    ]);
});

test.each([
    [{ image: UNDECODABLE_IMAGE }, 'unreadable'],
    [{ width: -1, height: -1 }, 'unreadable'],
    [{ width: 12_000, height: 9000 }, 'oversized'],
])(
    'a photo with %j is %s, and the others are kept',
    async (fields, expectedOutcome) => {
        const app = await setUpImport([
            createPickedPhoto(),
            createPickedPhoto(fields),
            createPickedPhoto(),
        ]);

        const { outcomes } = await app.importPhotos();

        expect(outcomes).toEqual(['added', expectedOutcome, 'added']);
        expect(app.getPhotos()).toHaveLength(2);
    },
);

test("removes the picker's copies", async () => {
    const app = await setUpImport(createPickedPhotos(2));

    await app.importPhotos();

    expect(app.phone.photoPicker.cachedPhotos).toEqual([]);
});

describe('the limit of 200 photos', () => {
    async function setUpRecord(photoCount) {
        const app = await setUpImport(createPickedPhotos(3), {
            steps: repeatStep('extra', photoCount),
        });

        return {
            app,
            pickPhotos: jest.spyOn(app.phone.photoPicker, 'pickPhotos'),
        };
    }

    test('limits the selection', async () => {
        const { app, pickPhotos } = await setUpRecord(2);

        await app.importPhotos();

        expect(pickPhotos).toHaveBeenCalledWith(198);
    });

    test('is enforced when the picker ignores maxCount', async () => {
        const { app } = await setUpRecord(198);

        const { error } = await app.importPhotos();

        expect(error).toBeInstanceOf(ListLimitError);
        expect(app.getPhotos()).toHaveLength(200);
    });

    test('keeps the picker closed for a full record', async () => {
        const { app, pickPhotos } = await setUpRecord(200);

        const { error } = await app.importPhotos();

        expect(error).toBeInstanceOf(ListLimitError);
        expect(pickPhotos).not.toHaveBeenCalled();
    });
});

test.each([
    ['imported once it is confirmed', true, 2],
    ['replaced by a new one once it is declined', false, 1],
])('a recovered selection is %s', async (_, isConfirmed, expectedCount) => {
    const app = await setUpImport(createPickedPhotos(1));

    app.phone.photoPicker.interruptedSelection = createPickedPhotos(2);
    await app.importPhotos({ confirmRecovery: async () => isConfirmed });

    expect(app.getPhotos()).toHaveLength(expectedCount);
});
