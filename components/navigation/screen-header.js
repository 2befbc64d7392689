import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../design-system/icon-button';
import { LimitedFontScale, Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';
import { PracticeBand } from './practice-marks';
import { useRecord } from './record-scope';
import { useGoBack } from './use-go-back';

export function ScreenHeader({ title, subtitle, accessory, isModal }) {
    const styles = useStyles();
    const goBack = useGoBack();
    const insets = useSafeAreaInsets();
    const record = useRecord();

    return (
        <LimitedFontScale>
            <View
                style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
            >
                <IconButton
                    label={isModal ? 'Close' : 'Back'}
                    icon={isModal ? 'close' : 'back'}
                    onPress={goBack}
                />
                <View style={styles.content}>
                    <View style={styles.titles}>
                        <Text role="heading" variant="heading">
                            {title}
                        </Text>
                        {Boolean(subtitle) && (
                            <Text variant="mono" tone="muted">
                                {subtitle}
                            </Text>
                        )}
                    </View>
                    {accessory}
                </View>
            </View>
            {record?.isPractice && <PracticeBand />}
        </LimitedFontScale>
    );
}

const useStyles = createStylesHook((colors) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingLeft: SPACING.xs,
        paddingRight: GUTTER,
        paddingBottom: SPACING.sm,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.xs,
    },
    titles: { maxWidth: '100%' },
}));
