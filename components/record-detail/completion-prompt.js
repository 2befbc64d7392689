import { joinNonEmpty } from '../../lib/domain/labels';
import { Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { RADIUS } from '../design-system/theme';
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
        gap: 12,
        marginTop: 8,
        padding: 14,
        borderRadius: RADIUS.row,
        backgroundColor: colors.accentTint,
    },
    text: { flex: 1 },
}));
