import { useEffect } from 'react';
import { useServices } from '../../lib/store/services-context';

/** Has VoiceOver or TalkBack read `message` whenever it changes. */
export function useAnnouncement(message) {
    const { screenReader } = useServices();

    useEffect(() => {
        if (message) {
            screenReader.announce(message);
        }
    }, [message, screenReader]);
}
