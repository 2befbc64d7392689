import { z } from 'zod';
import { getAllListItems } from './record';

/**
 * Identifies the form whose unsaved values a draft holds.
 *
 * @typedef {object} DraftTarget
 * @property {string} editorName
 * @property {string | null} recordId Null for the profile and the settings.
 * @property {string | null} itemId A photo's or a list item's. For a new item,
 *     the id under which its editor will save it.
 */

export const draftSchema = z.strictObject({
    target: z.strictObject({
        editorName: z.string(),
        recordId: z.string().nullable(),
        itemId: z.string().nullable(),
    }),
    values: z.unknown(),
    isItemSaved: z.boolean(),
});

/** @param {DraftTarget} target */
export function getDraftKey({ editorName, recordId, itemId }) {
    return [editorName, recordId, itemId].filter(Boolean).join(':');
}

function hasListItem(record, itemId) {
    return getAllListItems(record).some(({ id }) => id === itemId);
}

/** `record` is the target's, and undefined when the target has none. */
export function createDraft({ editorName, recordId, itemId }, values, record) {
    return {
        target: { editorName, recordId, itemId },
        values,
        isItemSaved: record !== undefined && hasListItem(record, itemId),
    };
}

/** True once the draft's item is deleted, or its new item is saved. */
export function isDraftObsolete({ target, isItemSaved }, record) {
    return hasListItem(record, target.itemId) !== isItemSaved;
}
