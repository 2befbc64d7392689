import { StyleSheet, View } from 'react-native';
import { LinkButton } from './button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './theme';

/** `action` holds the props of a LinkButton beside the title. */
export function Section({ title, action, children }) {
    return (
        <View>
            <View style={styles.header}>
                <Text
                    role="heading"
                    aria-level={2}
                    variant="label"
                    tone="muted"
                >
                    {title}
                </Text>
                {action && <LinkButton style={styles.action} {...action} />}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.md,
        minHeight: MIN_TOUCH_SIZE,
    },
    action: { justifyContent: 'flex-end' },
});
