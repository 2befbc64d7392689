import { joinNonEmpty } from '../../lib/domain/text-format';
import { Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { createStylesHook } from '../design-system/use-theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';

export function CompletionPrompt() {
    const styles = useStyles();
    const { otherDriver, otherVehicle, status } = useRecord();
    const openScreen = useOpenRecordScreen();

    if (status !== 'needs_details') {
        return null;
    }

    const routeName = otherDriver.name
        ? 'OtherVehicleEditor'
        : 'OtherDriverEditor';
    const missingDetails = joinNonEmpty(
        [
            !otherDriver.name && "the other driver's name",
            !otherVehicle.plate && "the other car's plate",
        ],
        ' and ',
    );

    return (
        <TouchTarget
            style={styles.prompt}
            onPress={() => openScreen(routeName)}
        >
            <Icon name="edit" tone="accent" size={16} />
            <Text variant="smallStrong" tone="accent" style={styles.text}>
                {`Add ${missingDetails} to complete this record.`}
            </Text>
            <Icon name="forward" tone="accent" size={13} />
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    prompt: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        marginTop: SPACING.sm,
        padding: SPACING.lg,
        borderRadius: RADIUS.row,
        backgroundColor: colors.accentTint,
    },
    text: { flex: 1 },
}));
