import { load as loadExifTags } from 'exifreader';
import { parseExifDate } from '../../lib/domain/photo-import';
import { chooseFiles } from './file-chooser';

/** As on iOS, a file that is no image has the size 0 × 0. */
async function readSize(file) {
    const image = new Image();

    await new Promise((resolve) => {
        image.onload = resolve;
        image.onerror = resolve;
        image.src = URL.createObjectURL(file);
    });
    URL.revokeObjectURL(image.src);

    return { width: image.naturalWidth, height: image.naturalHeight };
}

async function readExifDate(file) {
    try {
        return loadExifTags(await file.arrayBuffer()).DateTimeOriginal
            ?.description;
    } catch {
        // The library throws for a file whose format has no metadata.
        return null;
    }
}

async function toPickedPhoto(file) {
    return {
        ...(await readSize(file)),
        image: file,
        fileDate: parseExifDate(await readExifDate(file)),
    };
}

export const photoPicker = {
    async pickPhotos() {
        const files = await chooseFiles({ accept: 'image/*', multiple: true });

        return Promise.all(files.map(toPickedPhoto));
    },
    recoverSelection: async () => [],
    clearCache: async () => {},
};
