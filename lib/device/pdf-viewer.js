import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

// The default indicator is the unstyled text "0.00%".
function renderNothing() {
    return null;
}

// Memoized because Android reloads the document on every native prop update.
// The library only reports link taps to onPressLink, so no link ever opens.
export const PdfViewer = memo(function PdfViewer({ onError, uri }) {
    // The library would download an HTTP URI.
    if (!uri.startsWith('file://')) {
        throw new Error(`Expected uri to start with "file://", got "${uri}"`);
    }

    return (
        <Pdf
            fitPolicy={FIT_WIDTH_POLICY}
            key={uri}
            onError={onError}
            renderActivityIndicator={renderNothing}
            source={{ uri }}
            style={styles.viewer}
        />
    );
});

const styles = StyleSheet.create({
    viewer: { backgroundColor: 'transparent', flex: 1 },
});
