import { shareAsync } from 'expo-sharing';
import { getUri } from './data-directory';

async function shareFile(path, mimeType) {
    await shareAsync(getUri(path), { mimeType });
}

export const sharing = { shareFile };
