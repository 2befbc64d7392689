import { getDraftKey } from '../../lib/domain/draft';
import { StorageWriteError } from '../../lib/domain/errors';
import { EMPTY_PROFILE } from '../../lib/domain/profile';

function createDraftTarget(recordId, witness) {
    return witness
        ? { editorName: 'Witness', recordId, itemId: witness.id }
        : { editorName: 'Notes', recordId, itemId: null };
}

export function saveNotes({ app, model, record: { id } }) {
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

export function saveProfile({ app, model }) {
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

function describeStatement({ recordId, id }, value) {
    return {
        name: `witness ${recordId} ${id}`,
        selectValue: ({ records }) =>
            records[recordId]?.witnesses.find((witness) => witness.id === id)
                ?.statement,
        value,
    };
}

export async function addWitness({ app, model, record }) {
    const ids = { recordId: record.id, id: app.phone.crypto.createId() };
    const target = {
        editorName: 'NewWitness',
        recordId: record.id,
        itemId: ids.id,
    };
    const statement = model.createText();

    app.actions.saveDraft(target, statement);
    await model.trackSave(describeStatement(ids, statement), () =>
        app.actions.saveListItem('witnesses', ids, { statement }),
    );
    app.actions.discardDraft(target);
}

export function deleteWitness({ app, model, witness }) {
    return model.trackRemoval(witness.id, () =>
        app.actions.deleteListItem('witnesses', witness),
    );
}

export function typeDraft({ app, faultOutcome, model, record, witness }) {
    const target = createDraftTarget(record.id, witness);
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
