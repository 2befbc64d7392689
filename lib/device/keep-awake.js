import { useKeepAwake } from 'expo-keep-awake';

export function KeepAwake() {
    // An undefined tag gives each instance its own lock. Deactivation rejects
    // when Android has already destroyed the activity.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    return null;
}
