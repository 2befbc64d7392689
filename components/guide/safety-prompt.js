import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/button';
import {
    ScreenScrollView,
    useBottomPadding,
    useIsShortScreen,
} from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { GuideHeading } from './guide-heading';

/** `buttons` holds Button props. They never scroll out of a thumb's reach. */
export function SafetyPrompt({ banner, buttons, isLocked, ...headingProps }) {
    const isShortScreen = useIsShortScreen();
    const paddingBottom = useBottomPadding();

    return (
        <>
            <ScreenScrollView style={styles.content}>
                {banner}
                <GuideHeading {...headingProps} />
            </ScreenScrollView>
            <View style={[styles.buttons, { paddingBottom }]}>
                {buttons.map((button) => (
                    <Button
                        key={button.label}
                        size="large"
                        variant="secondary"
                        isLocked={isLocked}
                        style={!isShortScreen && styles.tallButton}
                        {...button}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.xs, paddingBottom: 0 },
    buttons: {
        gap: SPACING.md,
        paddingTop: SPACING.sm,
        paddingHorizontal: GUTTER,
    },
    tallButton: { minHeight: 72 },
});
