import { readFileSync } from 'node:fs';
import sharp from 'sharp';

function createPhotoFile(buffer) {
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function readSamplePhotos(...names) {
    return names.map((name) =>
        createPhotoFile(readFileSync(`dev/sample-photos/${name}.jpg`)),
    );
}

/** Like a phone's portrait photo: 3000 × 2250, sideways, dated and located. */
export async function createDatedPhoto() {
    const buffer = await sharp('dev/sample-photos/damage.jpg')
        .rotate(-90)
        .resize(3000, 2250)
        .withMetadata({ orientation: 6 })
        .withExif({
            IFD2: { DateTimeOriginal: '2027:01:08 17:47:03' },
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
        })
        .toBuffer();

    return createPhotoFile(buffer);
}

export const UNREADABLE_FILE = createPhotoFile(Buffer.from('Not an image'));

export const OVERSIZED_FILE = {
    name: 'oversized.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9000" height="9000"/>',
    ),
};

export function choosePhotos(app, files, buttonName = /^Add from my photos/) {
    return app.chooseFiles(buttonName, files);
}

/** Resolves once every file is imported, which closes the sheet. */
export async function importPhotos(app, files) {
    await choosePhotos(app, files);
    await app.phone
        .getByRole('dialog')
        .waitFor({ state: 'hidden', timeout: 120_000 });
}
