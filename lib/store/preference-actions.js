export function createPreferenceActions({ services, storage, store, writer }) {
    const { profileRepository, settingsRepository } = storage;

    async function commitPreference(stateKey, repository, value) {
        await repository.writeValue(value);
        store.setState({ [stateKey]: value });
        await writer.writeUnsavedRecords();
    }

    function saveProfile(fields) {
        return writer.enqueueTask(() =>
            commitPreference('profile', profileRepository, {
                ...fields,
                updatedAt: services.clock.getTimestamp(),
            }),
        );
    }

    function updateSettings(fields) {
        return writer.enqueueTask(() =>
            commitPreference('settings', settingsRepository, {
                ...store.getState().settings,
                ...fields,
            }),
        );
    }

    return { saveProfile, updateSettings };
}
