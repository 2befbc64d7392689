import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/button';
import { useIsShortScreen } from '../design-system/screen';
import { GuideHeading } from './guide-heading';

/** `buttons` holds Button props. They sit at the bottom, in reach of a thumb. */
export function SafetyPrompt({ buttons, isLocked, ...headingProps }) {
    const isShortScreen = useIsShortScreen();

    return (
        <View style={styles.prompt}>
            <GuideHeading {...headingProps} />
            <View style={styles.buttons}>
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
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: { flexGrow: 1, justifyContent: 'space-between' },
    buttons: { gap: 12 },
    tallButton: { minHeight: 72 },
});
