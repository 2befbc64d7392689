/** Sets state[stateKey][entryKey]. A `value` of undefined removes the entry. */
export function setEntry(store, stateKey, entryKey, value) {
    const entries = store.getState()[stateKey];

    if (entries[entryKey] === value) {
        return;
    }

    const newEntries = { ...entries, [entryKey]: value };

    if (value === undefined) {
        delete newEntries[entryKey];
    }

    store.setState({ [stateKey]: newEntries });
}
