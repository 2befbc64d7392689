import { DRAFT_FORMAT } from './formats';
import { getNameSuffixes } from './paths';
import { parseValue, serializeValue } from './serialization';

const KEY_PREFIX = 'draft:';

export function createDraftRepository({ keyValueStorage }) {
    async function readDraft(draftKey) {
        const json = await keyValueStorage.getItem(KEY_PREFIX + draftKey);

        return { draftKey, ...parseValue(json, DRAFT_FORMAT) };
    }

    /** Resolves with a ReadResult for each draft, plus its `draftKey`. */
    async function readDrafts() {
        const keys = await keyValueStorage.getAllKeys();

        return Promise.all(getNameSuffixes(keys, KEY_PREFIX).map(readDraft));
    }

    function writeDraft(draftKey, draft) {
        return keyValueStorage.setItem(
            KEY_PREFIX + draftKey,
            serializeValue(draft, DRAFT_FORMAT),
        );
    }

    function removeDraft(draftKey) {
        return keyValueStorage.removeItem(KEY_PREFIX + draftKey);
    }

    return { readDrafts, removeDraft, writeDraft };
}
