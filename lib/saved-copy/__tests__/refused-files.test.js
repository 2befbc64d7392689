import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import { createExportOptions, launchStore } from '../../../test/launch-store';
import { readZipEntries } from '../../../test/read-zip';
import {
    createZipOfSize,
    editManifest,
    readEntryText,
    replaceEntries,
    rezipCopy,
} from '../../../test/saved-copy/edit-copy';
import {
    createSavedCopy,
    getPortableFields,
    restoreOnNewPhone,
} from '../../../test/saved-copy/transfer';
import { computeSha256 } from '../../../test/sha256';
import { SCHEMA_VERSION } from '../../storage/formats';

const PHOTO_NAME = 'photo-001-wide-view.jpg';

let bytes;
let record;

beforeAll(async () => {
    ({ bytes, record } = await createSavedCopy());
});

/** Replaces the first photo together with its checksum. */
async function forgePhoto(photoBytes) {
    return editManifest(
        await replaceEntries(bytes, { [PHOTO_NAME]: photoBytes }),
        { 'record.photos.0.sha256': computeSha256(photoBytes) },
    );
}

function changeNotes() {
    const json = readEntryText(bytes, 'record.json');

    return replaceEntries(bytes, {
        'record.json': json.replace('"notes": ""', '"notes": "Changed"'),
    });
}

test.each([
    ['an empty file', 'not_a_copy', () => new Uint8Array()],
    ['a PDF', 'not_a_copy', () => readZipEntries(bytes)[0].bytes],
    ['another ZIP', 'not_a_copy', () => createZipOfSize(3, 1)],
    [
        'the ZIP of photos',
        'not_a_copy',
        () => replaceEntries(bytes, { 'record.json': null }),
    ],
    [
        "another app's record.json",
        'not_a_copy',
        () => replaceEntries(bytes, { 'record.json': '{}' }),
    ],
    ['a truncated copy', 'damaged', () => bytes.slice(0, -30)],
    ['251 entries', 'too_many_entries', () => createZipOfSize(251, 1)],
    [
        'an entry above 64 MB',
        'entry_too_large',
        () => createZipOfSize(1, 64_000_001),
    ],
    [
        'entries above 1 GB in all',
        'file_too_large',
        () => createZipOfSize(16, 64_000_000),
    ],
    [
        'a newer layout',
        'newer_version',
        () => editManifest(bytes, { formatVersion: 2, record: undefined }),
    ],
    [
        'a newer record',
        'newer_version',
        () =>
            editManifest(bytes, { 'record.schemaVersion': SCHEMA_VERSION + 1 }),
    ],
    ['changed details', 'changed_record', changeNotes],
    [
        'a changed photo',
        'changed_photo',
        () => replaceEntries(bytes, { [PHOTO_NAME]: createFakeJpeg('Other') }),
    ],
    [
        'a missing photo',
        'changed_photo',
        () => replaceEntries(bytes, { [PHOTO_NAME]: null }),
    ],
    ['a photo that is not a JPEG', 'changed_photo', () => forgePhoto('<svg/>')],
    [
        'a JPEG without a header',
        'changed_photo',
        () => forgePhoto(Buffer.from('ffd8ffd9', 'hex')),
    ],
    [
        'a JPEG of 65,535 pixels a side',
        'changed_photo',
        () => forgePhoto(Buffer.from('ffd8ffc0001108ffffffff03ffd9', 'hex')),
    ],
    [
        'a compressed copy',
        'rezipped',
        () => rezipCopy(bytes, { level: 6, useCompressionStream: false }),
    ],
    [
        'a copy in a directory',
        'rezipped',
        () => rezipCopy(bytes, { prefix: 'copy/' }),
    ],
])('refuses %s as %s', async (_, code, createFile) => {
    const fileBytes = await createFile();

    await expect(restoreOnNewPhone(fileBytes)).rejects.toMatchObject({ code });
});

test('refuses a file above 1 GB without copying it', async () => {
    const { actions } = await launchStore();
    const pickedFile = {
        byteCount: 1_000_000_001,
        copyTo: jest.fn(),
        release: async () => {},
    };

    const staging = actions.stageSavedCopy(pickedFile, createExportOptions());

    await expect(staging).rejects.toMatchObject({ code: 'file_too_large' });
    expect(pickedFile.copyTo).not.toHaveBeenCalled();
});

test('opens a copy that was zipped again without compression', async () => {
    const rezippedBytes = await rezipCopy(bytes, { dataDescriptor: true });

    expect(await restoreOnNewPhone(rezippedBytes)).toMatchObject(
        getPortableFields(record),
    );
});
