import {
    addWitness,
    deleteWitness,
    saveNotes,
    saveProfile,
    typeDraft,
} from './text-commands';

// A command acts as a user would, and tells `model` what that user has seen.

async function startRecord({ app }) {
    app.phone.clock.advanceSeconds(60);
    app.actions.startRecord({ isPractice: false });
}

async function takePhoto({ app, model, record }) {
    const { image } = app.createShot();
    const photo = await app.takePhoto(record.id, 'extra', image);

    model.shownPhotos.set(photo.id, { ...photo, image });
}

async function retakePhoto({ app, model, photo }) {
    const shot = app.createShot();

    model.shownPhotos.delete(photo.id);

    const newPhoto = await app.actions.retakePhoto(photo, shot);

    model.shownPhotos.set(newPhoto.id, { ...newPhoto, image: shot.image });
}

async function deletePhoto({ app, model, photo }) {
    model.shownPhotos.delete(photo.id);
    await app.actions.deletePhoto(photo);
    model.deletedIds.push(photo.id);
}

function buildReport({ app, record }) {
    return app.buildReport(record.id);
}

async function deleteRecord({ app, model, record }) {
    record.photos.forEach(({ id }) => model.shownPhotos.delete(id));
    await model.trackRemoval(record.id, () =>
        app.actions.deleteRecord(record.id),
    );
    model.deletedIds.push(record.id);
}

const COMMANDS = {
    addWitness,
    buildReport,
    deletePhoto,
    deleteRecord,
    deleteWitness,
    retakePhoto,
    saveNotes,
    saveProfile,
    startRecord,
    takePhoto,
    typeDraft,
};

export const COMMAND_NAMES = Object.keys(COMMANDS);

/** Substitutes the command that creates the target when there is none. */
function selectCommand(name, { photo, record, witness }) {
    if (!record) {
        return startRecord;
    }

    if (!photo && ['deletePhoto', 'retakePhoto'].includes(name)) {
        return takePhoto;
    }

    return !witness && name === 'deleteWitness' ? addWitness : COMMANDS[name];
}

export function runCommand({ name, targetIndex }, { records, ...context }) {
    function selectTarget(items = []) {
        return items[targetIndex % items.length];
    }

    const record = selectTarget(records);
    const targets = {
        record,
        photo: selectTarget(record?.photos),
        witness: selectTarget(record?.witnesses),
    };

    return selectCommand(name, targets)({ ...context, ...targets });
}
