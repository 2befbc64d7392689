export function createPreferenceActions({ services, storage, store, writer }) {
    const { profileRepository, settingsRepository } = storage;

    function saveProfile(fields) {
        return writer.enqueueTask(async () => {
            const updatedAt = services.clock.getTimestamp();
            const profile = { ...fields, updatedAt };

            await profileRepository.writeValue(profile);
            store.setState({ profile });
            await writer.writeUnsavedRecords();
        });
    }

    function updateSettings(fields) {
        return writer.enqueueTask(async () => {
            const settings = { ...store.getState().settings, ...fields };

            await settingsRepository.writeValue(settings);
            store.setState({ settings });
            await writer.writeUnsavedRecords();
        });
    }

    return { saveProfile, updateSettings };
}
