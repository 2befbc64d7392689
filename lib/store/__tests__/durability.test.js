import * as fc from 'fast-check';
import { createDisk, listFilePaths } from '../../../test/fakes/disk';
import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import { createFakePhone } from '../../../test/fakes/phone';
import {
    FAULT_TYPES,
    injectStorageFault,
} from '../../../test/fakes/storage-faults';
import { launchStore } from '../../../test/launch-store';

const SEED = 20270108;
const SEQUENCE_COUNT = 1000;

// `model` holds what the user has seen. A photo leaves shownPhotos when its
// deletion starts, and its id joins deletedIds when the deletion completes.
const ACTIONS = {
    async start({ app }) {
        app.phone.clock.advanceSeconds(60);
        app.actions.startRecord({ isPractice: false });
    },

    async photo({ app, model, record }) {
        const { image } = app.createShot();
        const photo = await app.takePhoto(record.id, 'extra', image);

        model.shownPhotos.set(photo.id, { ...photo, image });
    },

    async retake({ app, model, photo }) {
        const shot = app.createShot();

        model.shownPhotos.delete(photo.id);

        const newPhoto = await app.actions.retakePhoto(photo, shot);

        model.shownPhotos.set(newPhoto.id, { ...newPhoto, image: shot.image });
    },

    edit: ({ app, record }) =>
        app.actions.updateRecord(record.id, { notes: `${record.notes}.` }),

    build: ({ app, record }) => app.buildReport(record.id),

    async deletePhoto({ app, model, photo }) {
        model.shownPhotos.delete(photo.id);
        await app.actions.deletePhoto(photo);
        model.deletedIds.push(photo.id);
    },

    async deleteRecord({ app, model, record }) {
        record.photos.forEach(({ id }) => model.shownPhotos.delete(id));
        await app.actions.deleteRecord(record.id);
        model.deletedIds.push(record.id);
    },
};

const launchArbitrary = fc.record({
    commands: fc.array(
        fc.record({
            name: fc.constantFrom('photo', ...Object.keys(ACTIONS)),
            targetIndex: fc.nat(5),
        }),
        { minLength: 3, maxLength: 8 },
    ),
    fault: fc.record({
        type: fc.constantFrom(...FAULT_TYPES),
        callIndex: fc.nat(30),
    }),
    endsWithStorageReset: fc.boolean(),
});

/** Substitutes the action that creates a command's target when it has none. */
function selectAction(name, { record, photo }) {
    if (!record) {
        return ACTIONS.start;
    }

    return !photo && ['retake', 'deletePhoto'].includes(name)
        ? ACTIONS.photo
        : ACTIONS[name];
}

async function runLaunch(
    disk,
    model,
    { commands, fault, endsWithStorageReset },
) {
    const phone = createFakePhone(disk);
    const faultOutcome = injectStorageFault(phone, fault);
    const app = await launchStore(phone);

    for (const { name, targetIndex } of commands) {
        const records = Object.values(app.getState().records).filter(
            ({ id }) => id !== model.untouchedRecord.id,
        );
        const record = records[targetIndex % records.length];
        const photo = record?.photos[targetIndex % record.photos.length];

        try {
            if (!faultOutcome.isDead) {
                await selectAction(name, { record, photo })({
                    app,
                    model,
                    record,
                    photo,
                });
            }
        } catch (error) {
            if (!faultOutcome.hasOccurred) {
                throw error;
            }
        }
    }

    await app.actions.flushWrites();
    disk.isFull = false;

    if (endsWithStorageReset) {
        disk.keyValues.clear();
    }
}

async function runSequence(launches) {
    const disk = createDisk();
    const { addRecord } = await launchStore(createFakePhone(disk));
    const model = {
        shownPhotos: new Map(),
        deletedIds: [],
        untouchedRecord: await addRecord({ steps: ['plate'] }),
    };

    for (const launch of launches) {
        await runLaunch(disk, model, launch);
    }

    return {
        disk,
        model,
        state: (await launchStore(createFakePhone(disk))).getState(),
    };
}

function checkAllSequences(assertOutcome) {
    const sequenceArbitrary = fc.array(launchArbitrary, {
        minLength: 1,
        maxLength: 3,
    });

    return fc.assert(
        fc.asyncProperty(sequenceArbitrary, async (launches) =>
            assertOutcome(await runSequence(launches)),
        ),
        { seed: SEED, numRuns: SEQUENCE_COUNT },
    );
}

describe('after random actions, storage faults and a relaunch', () => {
    test('every photo that was shown and not deleted is listed and whole', () =>
        checkAllSequences(({ disk, model, state }) => {
            for (const {
                id,
                recordId,
                filePath,
                image,
            } of model.shownPhotos.values()) {
                expect(
                    state.records[recordId].photos.map((photo) => photo.id),
                ).toContain(id);
                expect(Buffer.from(disk.entries.get(filePath))).toEqual(
                    createFakeJpeg(image.content),
                );
            }
        }));

    test('nothing remains of a completed deletion', () =>
        checkAllSequences(({ disk, model, state }) => {
            const contents = JSON.stringify([
                listFilePaths(disk),
                [...disk.keyValues.keys()],
                state.records,
            ]);

            expect(
                model.deletedIds.filter((id) => contents.includes(id)),
            ).toEqual([]);
        }));

    test('an untouched record is unchanged, and no record is unreadable', () =>
        checkAllSequences(({ disk, model: { untouchedRecord }, state }) => {
            expect(state.records[untouchedRecord.id]).toEqual(untouchedRecord);
            expect(listFilePaths(disk)).toContain(
                untouchedRecord.photos[0].filePath,
            );
            expect(state.unreadableRecordCount).toBe(0);
        }));
});
