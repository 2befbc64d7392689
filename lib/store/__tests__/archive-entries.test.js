import { createFakePhone } from '../../../test/fakes/phone';
import { failReads } from '../../../test/fakes/storage-faults';
import { createExportOptions } from '../../../test/launch-store';
import { launchWithPhotos } from './archive-setup';

const STEPS = [
    'scene_wide',
    'other_license',
    'other_insurance',
    'plate',
    'extra',
];

test('omits documents and extra photos by default', async () => {
    const { buildArchive } = await launchWithPhotos(STEPS);

    const { names } = await buildArchive();

    expect(names).toEqual([
        'photo-001-wide-view.jpg',
        'photo-004-license-plate.jpg',
        'SHA256SUMS',
    ]);
});

test('adds extra photos on request, but still no documents', async () => {
    const { buildArchive } = await launchWithPhotos(STEPS);

    const { names } = await buildArchive({ includesExtraPhotos: true });

    expect(names).toEqual([
        'photo-001-wide-view.jpg',
        'photo-004-license-plate.jpg',
        'photo-005-extra-photo.jpg',
        'SHA256SUMS',
    ]);
});

test("follows the report's numbering when a photo is left out", async () => {
    const { actions, buildArchive, record } = await launchWithPhotos(STEPS);
    await actions.saveListItem('photos', record.photos[0], {
        isExcluded: true,
    });

    const { names } = await buildArchive();

    expect(names).toEqual(['photo-003-license-plate.jpg', 'SHA256SUMS']);
});

test("SHA256SUMS lists the checksum of an entry's bytes", async () => {
    const { buildArchive, phone } = await launchWithPhotos(['damage']);

    const [photo, checksums] = (await buildArchive()).entries;

    expect(checksums.bytes.toString()).toBe(
        `${await phone.crypto.computeSha256(photo.bytes)}  ${photo.name}\n`,
    );
});

test("dates each photo with its capture time, in the record's UTC offset", async () => {
    const { buildArchive, phone } = await launchWithPhotos(['plate', 'damage']);
    phone.clock.advanceSeconds(7 * 24 * 3600);
    phone.clock.setUtcOffsetMinutes(540);

    const [first, second] = (await buildArchive()).entries;

    expect([first.localTime, second.localTime]).toEqual([
        '2027-01-08T17:42:40',
        '2027-01-08T17:43:10',
    ]);
});

test('exports a photo that was taken with the clock in 1970', async () => {
    const phone = createFakePhone();
    phone.clock.advanceSeconds(-Date.parse(phone.clock.getTimestamp()) / 1000);
    const { buildArchive } = await launchWithPhotos(['damage'], phone);

    const { names } = await buildArchive();

    expect(names).toContain('photo-001-damage.jpg');
});

describe.each([
    ['is missing', ({ fileStorage }, path) => fileStorage.remove(path)],
    [
        'fails its checksum',
        ({ fileStorage }, path) =>
            fileStorage.appendBytes(path, Buffer.from('x')),
    ],
    ['cannot be read', failReads],
])('a photo that %s', (_, injectFault) => {
    async function launchWithFault() {
        const app = await launchWithPhotos(['plate', 'damage']);

        await injectFault(app.phone, app.record.photos[0].filePath);

        return app;
    }

    test('is skipped, and the ZIP holds the others', async () => {
        const { buildArchive } = await launchWithFault();

        expect(await buildArchive()).toMatchObject({
            names: ['photo-002-damage.jpg', 'SHA256SUMS'],
            photoCount: 1,
        });
    });

    test('is measured as null', async () => {
        const { actions, phone, record } = await launchWithFault();
        const [faultyPhoto, intactPhoto] = record.photos;

        const byteCounts = await actions.measurePhotos(
            record.id,
            createExportOptions(),
        );

        expect(byteCounts).toEqual({
            [faultyPhoto.id]: null,
            [intactPhoto.id]: await phone.fileStorage.getByteCount(
                intactPhoto.filePath,
            ),
        });
    });
});
