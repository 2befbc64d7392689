import { createAppStore } from '../lib/store/create-app-store';
import { createFakeImage } from './fakes/image-resizer';
import { createFakePhone } from './fakes/phone';

const PHOTO_INTERVAL_SECONDS = 30;

export function createExportOptions(options) {
    return {
        signal: new AbortController().signal,
        onProgress: () => {},
        ...options,
    };
}

export function repeatStep(step, count) {
    return Array(count).fill(step);
}

/** Launches the store on `phone`, and adds factories that use its actions. */
export async function launchStore(phone = createFakePhone()) {
    const store = createAppStore(phone);
    const { actions } = store.getState();

    function getRecord(recordId) {
        return store.getState().records[recordId];
    }

    function createShot(image = createFakeImage()) {
        return { image, capturedAt: phone.clock.getTimestamp() };
    }

    function takePhoto(recordId, step = 'damage', image) {
        return actions.addPhoto(recordId, { ...createShot(image), step });
    }

    /** Resolves with the photo. `fields` are those of its editor. */
    async function editPhoto(photo, fields) {
        await actions.saveListItem('photos', photo, fields);

        return getRecord(photo.recordId).photos.find(
            ({ id }) => id === photo.id,
        );
    }

    function importPhoto(
        recordId,
        { image = createFakeImage(), fileDate = null } = {},
    ) {
        return actions.importPhoto(recordId, { image, fileDate });
    }

    /** Resolves with a finished record that has one photo for each of `steps`. */
    async function addRecord({
        isPractice = false,
        steps = [],
        images = [],
        ...fields
    } = {}) {
        const recordId = actions.startRecord({ isPractice });

        for (const [index, step] of steps.entries()) {
            phone.clock.advanceSeconds(PHOTO_INTERVAL_SECONDS);
            await takePhoto(recordId, step, images[index]);
        }

        await actions.updateRecord(recordId, { currentStep: null, ...fields });

        return getRecord(recordId);
    }

    /** Resolves with the new item of record[listName]. */
    async function addListItem(listName, recordId, fields) {
        const id = phone.crypto.createId();

        await actions.saveListItem(listName, { recordId, id }, fields);

        return getRecord(recordId)[listName].find((item) => item.id === id);
    }

    /** Resolves with the record, once its PDF is current. */
    async function buildReport(recordId, options) {
        await actions.prepareReport(recordId, createExportOptions(options));

        return getRecord(recordId);
    }

    await actions.loadLaunchState();
    await actions.loadRecentRecords();
    await actions.loadRemainingState();
    await actions.flushWrites();

    return {
        actions,
        addListItem,
        addRecord,
        buildReport,
        createShot,
        editPhoto,
        getRecord,
        getState: store.getState,
        importPhoto,
        phone,
        relaunch: () => launchStore(phone),
        takePhoto,
    };
}
