import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { PdfViewer } from '../pdf-viewer';

// The library's JavaScript runs; only its native view is replaced.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'PdfView');
jest.mock('react-native-blob-util', () => ({
    fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

const REPORT_URI = 'file:///data/a/report.pdf';

function getNativeView() {
    return screen.UNSAFE_getByType('PdfView');
}

function emitNativeMessage(message) {
    fireEvent(getNativeView(), 'change', { nativeEvent: { message } });
}

beforeEach(() => {
    jest.spyOn(Image, 'resolveAssetSource').mockImplementation(
        (source) => source,
    );
});

test('reads the stored file, not a cached copy', () => {
    render(<PdfViewer uri={REPORT_URI} />);

    expect(getNativeView()).toHaveProp('path', '/data/a/report.pdf');
});

test('loads the new file when uri changes', () => {
    render(<PdfViewer uri={REPORT_URI} />);

    screen.rerender(<PdfViewer uri="file:///data/b/report.pdf" />);

    expect(getNativeView()).toHaveProp('path', '/data/b/report.pdf');
});

test('has a transparent background', () => {
    render(<PdfViewer uri={REPORT_URI} />);

    expect(getNativeView()).toHaveStyle({ backgroundColor: 'transparent' });
});

test('leaves the native props unchanged on a re-render', () => {
    render(<PdfViewer uri={REPORT_URI} />);
    const initialProps = getNativeView().props;

    screen.rerender(<PdfViewer uri={REPORT_URI} />);

    expect(getNativeView().props).toBe(initialProps);
});

test('calls onError when the file cannot be loaded', () => {
    const handleError = jest.fn();
    render(<PdfViewer onError={handleError} uri={REPORT_URI} />);

    emitNativeMessage('error|Load pdf failed');

    expect(handleError).toHaveBeenCalledTimes(1);
});

test('does not open a tapped link', () => {
    render(<PdfViewer uri={REPORT_URI} />);

    emitNativeMessage('linkPressed|https://example.com');

    expect(Linking.openURL).not.toHaveBeenCalled();
});

test('throws for a remote uri', () => {
    expect(() => render(<PdfViewer uri="https://example.com/a.pdf" />)).toThrow(
        'Expected uri to start with "file://"',
    );
});
