import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const DATA_DIRECTORY_NAME = 'data';

export function getUri(path) {
    return Paths.join(Paths.document, DATA_DIRECTORY_NAME, path);
}

export async function prepareDataDirectory() {
    const dataDirectory = new Directory(getUri(''));

    await dataDirectory.create({ idempotent: true });

    // Android backups are disabled in the manifest.
    if (Platform.OS === 'ios') {
        // The library prepends the scheme and ignores a URL that it cannot
        // parse, so the path must stay percent-encoded.
        await ReactNativeBlobUtil.ios.excludeFromBackupKey(
            dataDirectory.uri.replace('file://', ''),
        );
    }
}

export async function createParentDirectory(path) {
    // A full disk can fail the preparation at first launch. Created as an
    // intermediate, the data directory would be included in backups.
    if (!Paths.info(getUri('')).exists) {
        await prepareDataDirectory();
    }

    await new Directory(Paths.dirname(getUri(path))).create({
        idempotent: true,
        intermediates: true,
    });
}
