import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/domain/text-format';
import { useIsShortScreen } from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { useRecord } from '../navigation/record-scope';
import { PhotoStrip } from '../photos/photo-strip';
import { CompactGuideHeading } from './guide-heading';

export function FinishedSummary() {
    const { otherDriver, photos } = useRecord();
    const isShortScreen = useIsShortScreen();
    const message = otherDriver.phone
        ? 'Names and notes can wait until you are home.'
        : "The other driver's number is still missing.";

    if (photos.length === 0) {
        return (
            <CompactGuideHeading
                icon="camera"
                title="No photos saved"
                message={`You can add photos later. ${message}`}
            />
        );
    }

    return (
        <>
            <CompactGuideHeading
                icon="check"
                tone="success"
                title={`${formatCount(photos.length, 'photo')} saved`}
                message={message}
            />
            <View style={styles.strip}>
                <PhotoStrip photos={photos} size={isShortScreen ? 56 : 72} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -GUTTER, marginBottom: SPACING.xs },
});
