import { View } from 'react-native';
import { LinkButton } from './button';
import { Notice } from './notice';
import { RADIUS, SPACING } from './theme';
import { createStylesHook } from './use-theme';

/** A warning with one button. `action` holds LinkButton props. */
export function ActionNotice({ action, ...noticeProps }) {
    const styles = useStyles();

    return (
        <View style={styles.container}>
            <View style={styles.notice}>
                <Notice tone="accent" {...noticeProps} />
            </View>
            <LinkButton style={styles.button} {...action} />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    container: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        borderRadius: RADIUS.row,
        backgroundColor: colors.accentTint,
    },
    notice: { flexGrow: 1, flexBasis: 220 },
    button: { paddingHorizontal: SPACING.lg },
}));
