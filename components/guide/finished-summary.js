import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/domain/text-format';
import { useIsShortScreen } from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { useRecord } from '../navigation/record-scope';
import { PhotoStrip } from '../photos/photo-strip';
import { CompactGuideHeading, GuideHeading } from './guide-heading';

/** Compact on a short screen, so that the actions below it are visible. */
export function FinishedSummary() {
    const { otherDriver, photos } = useRecord();
    const isShortScreen = useIsShortScreen();
    const Heading = isShortScreen ? CompactGuideHeading : GuideHeading;
    const message = otherDriver.phone
        ? 'Names and notes can wait until you are home.'
        : "The other driver's number is still missing.";

    if (photos.length === 0) {
        return (
            <Heading
                icon="camera"
                title="No photos taken"
                message={`You can add photos later. ${message}`}
            />
        );
    }

    return (
        <>
            <Heading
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
