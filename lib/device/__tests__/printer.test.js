import { Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { PrintError } from '../../domain/errors';
import { printer } from '../printer';
import {
    createFile,
    DATA_DIRECTORY_URI,
    listFileNames,
    resetFileSystem,
} from './mock-file-system';

jest.mock('expo-print', () => ({
    printAsync: jest.fn(),
    printToFileAsync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));

const PDF_BYTES = new TextEncoder().encode('%PDF-1.4');
const PDF_REQUEST = { height: 702, html: '<p>Report</p>', width: 513 };

function createCacheFile() {
    return createFile(Paths.cache, 'Print/a.pdf', PDF_BYTES);
}

function createCodedError(code) {
    return Object.assign(new Error(code), { code });
}

beforeEach(resetFileSystem);

describe('renderPdf', () => {
    beforeEach(() => {
        printToFileAsync.mockImplementation(async () => ({
            numberOfPages: 1,
            uri: createCacheFile().uri,
        }));
    });

    test('resolves with the bytes of the PDF', async () => {
        const bytes = await printer.renderPdf(PDF_REQUEST);

        expect([...bytes]).toEqual([...PDF_BYTES]);
    });

    test('requests a fixed text zoom and no margins', async () => {
        await printer.renderPdf(PDF_REQUEST);

        expect(printToFileAsync).toHaveBeenLastCalledWith({
            ...PDF_REQUEST,
            textZoom: 100,
        });
    });

    test('removes the cache file', async () => {
        await printer.renderPdf(PDF_REQUEST);

        expect(listFileNames(Paths.cache)).toEqual([]);
    });

    test('removes the partial file of a failed render', async () => {
        printToFileAsync.mockImplementation(async () => {
            createCacheFile();

            throw createCodedError('ERR_PDF_WRITE');
        });

        const render = printer.renderPdf(PDF_REQUEST);

        await expect(render).rejects.toThrow('ERR_PDF_WRITE');
        expect(listFileNames(Paths.cache)).toEqual([]);
    });

    test('rejects when iOS resolves without a URI', async () => {
        printToFileAsync.mockResolvedValue({});

        await expect(printer.renderPdf(PDF_REQUEST)).rejects.toThrow(
            PrintError,
        );
    });

    test('rejects with a PrintError that keeps its cause', async () => {
        const cause = createCodedError('ERR_PDF_WRITE');
        printToFileAsync.mockRejectedValue(cause);

        await expect(printer.renderPdf(PDF_REQUEST)).rejects.toMatchObject({
            name: 'PrintError',
            cause,
        });
    });
});

describe('printFile', () => {
    beforeEach(() => {
        printAsync.mockReset();
        createFile(DATA_DIRECTORY_URI, 'report.pdf');
    });

    test('opens the dialog with the URI of the file', async () => {
        await printer.printFile('report.pdf');

        expect(printAsync).toHaveBeenCalledWith({
            uri: `${DATA_DIRECTORY_URI}/report.pdf`,
        });
    });

    test('resolves when the user cancels', async () => {
        printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

        await expect(printer.printFile('report.pdf')).resolves.toBeUndefined();
    });

    test('rejects when the print job fails', async () => {
        const error = createCodedError('ERR_PRINTING_JOB_FAILED');
        printAsync.mockRejectedValue(error);

        await expect(printer.printFile('report.pdf')).rejects.toBe(error);
    });

    test('rejects a missing file without opening the dialog', async () => {
        await expect(printer.printFile('missing.pdf')).rejects.toThrow();

        expect(printAsync).not.toHaveBeenCalled();
    });
});
