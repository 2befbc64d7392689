import { strFromU8, unzipSync } from 'fflate';
import { listFilePaths } from '../../../test/fakes/disk';
import { interceptStorageCalls } from '../../../test/fakes/phone';
import { createExportOptions, launchStore } from '../../../test/launch-store';

const STEPS = [
    'scene_wide',
    'other_license',
    'other_insurance',
    'plate',
    'extra',
];

async function launchWithRecord() {
    const app = await launchStore();
    const record = await app.addRecord({ steps: STEPS });

    async function buildArchive(options) {
        const archive = await app.actions.prepareArchive(
            record.id,
            createExportOptions(options),
        );
        const files = unzipSync(
            await app.phone.fileStorage.readBytes(archive.path),
        );

        return { ...archive, files, fileNames: Object.keys(files) };
    }

    return { ...app, buildArchive, record };
}

test('omits documents and extra photos by default', async () => {
    const { buildArchive } = await launchWithRecord();

    expect((await buildArchive()).fileNames).toEqual([
        'photo-001-wide-view.jpg',
        'photo-004-license-plate.jpg',
        'SHA256SUMS',
    ]);
});

test('adds extra photos on request, but still no documents', async () => {
    const { buildArchive } = await launchWithRecord();

    expect(
        (await buildArchive({ includesExtraPhotos: true })).fileNames,
    ).toEqual([
        'photo-001-wide-view.jpg',
        'photo-004-license-plate.jpg',
        'photo-005-extra-photo.jpg',
        'SHA256SUMS',
    ]);
});

test("follows the report's numbering when a photo is left out", async () => {
    const { actions, buildArchive, record } = await launchWithRecord();

    await actions.updateListItem('photos', record.photos[0], {
        isExcluded: true,
    });

    expect((await buildArchive()).fileNames).toEqual([
        'photo-003-license-plate.jpg',
        'SHA256SUMS',
    ]);
});

test("SHA256SUMS lists the checksum of a file's bytes", async () => {
    const { buildArchive, phone } = await launchWithRecord();

    const { files } = await buildArchive();
    const checksum = await phone.crypto.computeSha256(
        files['photo-001-wide-view.jpg'],
    );

    expect(strFromU8(files.SHA256SUMS)).toContain(
        `${checksum}  photo-001-wide-view.jpg\n`,
    );
});

test('omits and reports a photo that fails its checksum', async () => {
    const { buildArchive, phone, record } = await launchWithRecord();

    await phone.fileStorage.appendBytes(
        record.photos[0].filePath,
        Buffer.from('x'),
    );

    expect(await buildArchive()).toMatchObject({
        photoCount: 1,
        missingPhotoNumbers: [1],
    });
});

test('writes each photo before it reads the next', async () => {
    const { actions, phone, record } = await launchWithRecord();
    const methodNames = [];

    interceptStorageCalls(phone, (methodName, args, method) => {
        methodNames.push(methodName);

        return method(...args);
    });
    await actions.prepareArchive(record.id, createExportOptions());

    expect(methodNames.join()).toMatch(
        /readBytes,appendBytes.*readBytes,appendBytes/,
    );
});

test('leaves no partial file when the disk fills up', async () => {
    const { buildArchive, phone } = await launchWithRecord();
    const pathsBefore = listFilePaths(phone.disk);

    const build = buildArchive({
        onProgress: () => Object.assign(phone.disk, { isFull: true }),
    });

    await expect(build).rejects.toThrow('ENOSPC');
    expect(listFilePaths(phone.disk)).toEqual(pathsBefore);
});
