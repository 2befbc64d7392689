import { createFakeImage } from './image-resizer';

export function createPickedPhoto(fields) {
    return {
        image: createFakeImage(),
        width: 4032,
        height: 3024,
        fileDate: null,
        ...fields,
    };
}

export function createPickedPhotos(count) {
    return Array.from({ length: count }, () => createPickedPhoto());
}

/** A test sets `selection` or `interruptedSelection` to picked photos. */
export function createFakePhotoPicker() {
    const photoPicker = {
        selection: [],
        interruptedSelection: [],
        cachedPhotos: [],
        pickPhotos: async () => copyToCache(photoPicker.selection),
        recoverSelection: async () =>
            copyToCache(photoPicker.interruptedSelection.splice(0)),

        async clearCache() {
            photoPicker.cachedPhotos = [];
        },
    };

    function copyToCache(pickedPhotos) {
        photoPicker.cachedPhotos.push(...pickedPhotos);

        return pickedPhotos;
    }

    return photoPicker;
}
