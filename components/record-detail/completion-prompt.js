import { View } from 'react-native';
import { getDisplayStatus } from '../../lib/domain/display-status';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { Chevron, Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { createStylesHook } from '../design-system/use-theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';

function PromptRow({ icon, text, onPress }) {
    const styles = useStyles();

    return (
        <TouchTarget style={styles.row} onPress={onPress}>
            <Icon name={icon} tone="accent" size={16} />
            <Text variant="smallStrong" tone="accent" style={styles.text}>
                {text}
            </Text>
            <Chevron tone="accent" />
        </TouchTarget>
    );
}

export function CompletionPrompt() {
    const record = useRecord();
    const { otherDriver, otherVehicle } = record;
    const styles = useStyles();
    const openScreen = useOpenRecordScreen();

    if (getDisplayStatus(record) !== 'needs_details') {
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
        <View style={styles.prompt}>
            <PromptRow
                icon="edit"
                text={`Add ${missingDetails} to complete this record.`}
                onPress={() => openScreen(routeName)}
            />
            {record.circumstances.otherPartyStatus === null && (
                <PromptRow
                    icon="carSide"
                    text="Driver left, or no other vehicle?"
                    onPress={() => openScreen('CircumstancesEditor')}
                />
            )}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    prompt: {
        marginTop: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.row,
        backgroundColor: colors.accentTint,
    },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
    },
    text: { flex: 1 },
}));
