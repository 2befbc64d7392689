export function createPreferenceActions({ preferences, services, store }) {
    function saveProfile(fields) {
        return preferences.profile.commitValue({
            ...fields,
            updatedAt: services.clock.getTimestamp(),
        });
    }

    function updateSettings(fields) {
        return preferences.settings.commitValue({
            ...store.getState().settings,
            ...fields,
        });
    }

    return { saveProfile, updateSettings };
}
