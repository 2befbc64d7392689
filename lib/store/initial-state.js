import { DEFAULT_SETTINGS } from '../domain/settings';

/** @typedef {import('../domain/read-status').ReadStatus} ReadStatus */

export const INITIAL_STATE = {
    /** Records by id. */
    records: {},
    /** @type {'loading' | 'loaded' | 'failed'} Of the whole list of records. */
    loadStatus: 'loading',
    hasLoadedRecentRecords: false,
    /** @type {{ id: string, reason: ReadStatus }[]} */
    unrecoverableRecords: [],
    /** By record id, the error that keeps a published record unsaved. */
    recordSaveErrors: {},

    profile: null,
    /** @type {ReadStatus} */
    profileStatus: 'loading',

    settings: DEFAULT_SETTINGS,
    /** @type {ReadStatus} */
    settingsStatus: 'loading',

    /** Drafts by getDraftKey(target). */
    drafts: {},
    /** @type {'loading' | 'loaded' | 'read_failed'} Of the list of draft keys. */
    draftListStatus: 'loading',
    /** By draft key, each ReadStatus that differs from draftListStatus. */
    draftStatuses: {},
    /** By draft key, the error that keeps a draft in memory only. */
    draftSaveErrors: {},
};
