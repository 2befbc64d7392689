import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/button';
import {
    ScreenScrollView,
    useBottomPadding,
    useIsShortScreen,
} from '../design-system/screen';
import { LimitedFontScale } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { GuideHeading } from './guide-heading';

/** `buttons` holds Button props. They and `notice` are outside the scroll view. */
export function SafetyPrompt({ banner, notice, buttons, ...headingProps }) {
    const isShortScreen = useIsShortScreen();
    const paddingBottom = useBottomPadding();

    return (
        <>
            <ScreenScrollView style={styles.content}>
                <LimitedFontScale>{banner}</LimitedFontScale>
                <GuideHeading {...headingProps} />
            </ScreenScrollView>
            <View style={[styles.buttons, { paddingBottom }]}>
                {notice}
                {buttons.map((button) => (
                    <Button
                        key={button.label}
                        size="large"
                        variant="secondary"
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
