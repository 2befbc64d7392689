import { Paths } from 'expo-file-system';
import {
    getPendingResultAsync,
    launchImageLibraryAsync,
} from 'expo-image-picker';
import { photoPicker } from '../photo-picker';
import { createFile, listFileNames, resetFileSystem } from './mock-file-system';

// The mock has no permission functions, so a request would throw.
jest.mock('expo-image-picker', () => ({
    getPendingResultAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));

const ASSET = {
    assetId: '42',
    exif: { DateTimeOriginal: '2027:01:08 17:47:03', GPSLatitude: 51.5 },
    fileName: 'IMG_0042.HEIC',
    height: 4032,
    type: 'image',
    uri: 'file:///cache/ImagePicker/a.jpeg',
    width: 3024,
};

const PICKED_PHOTO = {
    fileDate: '2027-01-08T17:47:03',
    height: 4032,
    image: { fileUri: ASSET.uri },
    width: 3024,
};

function selectAssets(assets) {
    launchImageLibraryAsync.mockResolvedValue({
        assets,
        canceled: assets === null,
    });
}

beforeEach(() => {
    resetFileSystem();
    selectAssets([ASSET]);
});

test('asks for several unconverted images with their EXIF data', async () => {
    await photoPicker.pickPhotos(7);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
        allowsMultipleSelection: true,
        exif: true,
        mediaTypes: ['images'],
        preferredAssetRepresentationMode: 'current',
        quality: 1,
        selectionLimit: 7,
    });
});

test("keeps selectionLimit within Android's maximum", async () => {
    await photoPicker.pickPhotos(200);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ selectionLimit: 100 }),
    );
});

test('keeps only the file, its size and its date', async () => {
    expect(await photoPicker.pickPhotos(1)).toEqual([PICKED_PHOTO]);
});

test('a file without EXIF data has no date', async () => {
    selectAssets([{ ...ASSET, exif: null }]);

    expect(await photoPicker.pickPhotos(1)).toMatchObject([{ fileDate: null }]);
});

test('resolves with no photos when the user cancels', async () => {
    selectAssets(null);

    expect(await photoPicker.pickPhotos(1)).toEqual([]);
});

test.each([
    [null, []],
    [{ assets: [ASSET], canceled: false }, [PICKED_PHOTO]],
])(
    'recoverSelection converts pending result %#',
    async (result, expectedPhotos) => {
        getPendingResultAsync.mockResolvedValue(result);

        expect(await photoPicker.recoverSelection()).toEqual(expectedPhotos);
    },
);

test("clearCache removes only the picker's copies", async () => {
    createFile(Paths.cache, 'ImagePicker/a.jpeg');
    createFile(Paths.cache, 'ImageManipulator/b.jpg');

    await photoPicker.clearCache();

    expect(listFileNames(Paths.cache)).toEqual(['b.jpg']);
});
