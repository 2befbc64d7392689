import { getDraftKey } from '../../lib/domain/draft';
import { StorageWriteError } from '../../lib/domain/errors';
import { EMPTY_PROFILE } from '../../lib/domain/profile';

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

function saveNotes({ app, model, record: { id } }) {
    const value = model.createText();

    return model.trackSave(
        {
            name: `notes ${id}`,
            selectValue: ({ records }) => records[id]?.notes || undefined,
            value,
        },
        () => app.actions.updateRecord(id, { notes: value }),
    );
}

function saveProfile({ app, model }) {
    const value = model.createText();

    return model.trackSave(
        {
            name: 'profile',
            selectValue: ({ profile }) => profile?.fullName,
            value,
        },
        () => app.actions.saveProfile({ ...EMPTY_PROFILE, fullName: value }),
    );
}

async function addWitness({ app, model, record }) {
    const ids = { recordId: record.id, id: app.phone.crypto.createId() };
    const target = {
        editorName: 'NewWitness',
        recordId: record.id,
        itemId: ids.id,
    };
    const statement = model.createText();

    app.actions.saveDraft(target, statement);
    await model.trackSave(
        {
            name: `witness ${record.id} ${ids.id}`,
            selectValue: ({ records }) =>
                records[record.id]?.witnesses.find(({ id }) => id === ids.id)
                    ?.statement,
            value: statement,
        },
        () => app.actions.saveListItem('witnesses', ids, { statement }),
    );
    app.actions.discardDraft(target);
}

async function deleteWitness({ app, model, witness }) {
    model.untrackFields(witness.id);
    await app.actions.deleteListItem('witnesses', witness);
    model.deletedIds.push(witness.id);
}

function typeDraft({ app, faultOutcome, model, record, witness }) {
    const target = {
        editorName: 'Editor',
        recordId: record.id,
        itemId: witness?.id ?? null,
    };
    const draftKey = getDraftKey(target);
    const value = model.createText();

    async function saveDraft() {
        app.actions.saveDraft(target, value);
        await app.actions.flushWrites();

        if (faultOutcome.isProcessTerminated || app.phone.disk.isFull) {
            throw new StorageWriteError(`Draft ${draftKey} can be unsaved`);
        }
    }

    return model.trackSave(
        {
            name: `draft ${draftKey}`,
            selectValue: ({ drafts }) => drafts[draftKey]?.values,
            value,
        },
        saveDraft,
    );
}

function buildReport({ app, record }) {
    return app.buildReport(record.id);
}

async function deleteRecord({ app, model, record }) {
    record.photos.forEach(({ id }) => model.shownPhotos.delete(id));
    model.untrackFields(record.id);
    await app.actions.deleteRecord(record.id);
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
