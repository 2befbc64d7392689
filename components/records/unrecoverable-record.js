import { View } from 'react-native';
import { formatShortId } from '../../lib/domain/record';
import { useActions } from '../../lib/store/store-context';
import { getRowCardStyle } from '../design-system/card';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { IconTile } from '../design-system/icon';
import { IconButton } from '../design-system/icon-button';
import { Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';

const REASONS = {
    damaged: {
        summary: 'Damaged',
        warning: 'Scenekeep cannot repair it.',
    },
    newer_version: {
        summary: 'Saved by a newer Scenekeep',
        warning: 'It may open again after you update Scenekeep.',
    },
    read_failed: {
        summary: 'Could not be read',
        warning: 'It may still open if you try again later.',
    },
};

export function UnrecoverableRecordRow({ entry, onDelete }) {
    const styles = useStyles();
    const shortId = formatShortId(entry);

    return (
        <View style={styles.row}>
            <IconTile name="warning" tone="accent" />
            <View accessible style={styles.text}>
                <Text variant="bodyStrong">{`Record ${shortId}`}</Text>
                <Text variant="small" tone="muted">
                    {REASONS[entry.reason].summary}
                </Text>
            </View>
            <IconButton
                label={`Delete record ${shortId}`}
                icon="delete"
                onPress={() => onDelete(entry)}
            />
        </View>
    );
}

export function DeleteUnrecoverableSheet({ entry, onClose }) {
    const { deleteRecord } = useActions();

    async function handleConfirm() {
        await deleteRecord(entry.id);
        onClose();
    }

    return (
        <ConfirmationSheet
            title={`Delete record ${formatShortId(entry)}?`}
            message={`${REASONS[entry.reason].warning} Deleting removes it and its photos from this phone for good.`}
            confirmLabel="Delete record"
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}

const useStyles = createStylesHook((colors) => ({
    row: {
        ...getRowCardStyle(colors),
        marginHorizontal: GUTTER,
        marginBottom: SPACING.sm,
        padding: SPACING.md,
        paddingRight: SPACING.xs,
    },
    text: { flex: 1 },
}));
