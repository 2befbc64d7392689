import { shareAsync } from 'expo-sharing';
import { sharing } from '../sharing';
import { DATA_DIRECTORY_URI } from './mock-file-system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));

test('shares the URI of the file with its MIME type', async () => {
    await sharing.shareFile('report.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith(
        `${DATA_DIRECTORY_URI}/report.pdf`,
        { mimeType: 'application/pdf' },
    );
});

test('rejects when the share sheet cannot open', async () => {
    const error = new Error('Failed to share the file');
    shareAsync.mockRejectedValueOnce(error);

    const share = sharing.shareFile('report.pdf', 'application/pdf');

    await expect(share).rejects.toBe(error);
});
