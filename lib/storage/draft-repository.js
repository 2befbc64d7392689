import { DRAFT_FORMAT } from './formats';
import { getNameSuffixes } from './paths';
import { readKeyValue, serializeValue } from './serialization';

const KEY_PREFIX = 'draft:';

export function createDraftRepository(services) {
    const { keyValueStorage } = services;

    async function listDraftKeys() {
        return getNameSuffixes(await keyValueStorage.getAllKeys(), KEY_PREFIX);
    }

    async function readDraft(draftKey) {
        const result = await readKeyValue(
            services,
            KEY_PREFIX + draftKey,
            DRAFT_FORMAT,
        );

        return { ...result, draftKey };
    }

    /** Resolves with a ReadResult plus `draftKey` for each. Never rejects. */
    function readDrafts(draftKeys) {
        return Promise.all(draftKeys.map(readDraft));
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

    return { listDraftKeys, readDrafts, removeDraft, writeDraft };
}
