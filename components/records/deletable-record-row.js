import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { GUTTER, RADIUS, RED, SPACING, WHITE } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { RecordRow } from './record-row';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/**
 * Calls onDelete after a swipe, a long press or a screen reader's action.
 * onSwipe receives the function that closes this row.
 */
export const DeletableRecordRow = memo(function DeletableRecordRow({
    record,
    onDelete,
    onSwipe,
}) {
    const swipeableRef = useRef(null);
    const [isSwiped, setIsSwiped] = useState(false);

    const closeRow = useCallback(() => swipeableRef.current?.close(), []);

    // FlashList reuses this component for other records.
    useEffect(() => {
        closeRow();
    }, [closeRow, record.id]);

    function handleSwipe() {
        setIsSwiped(true);
        onSwipe(closeRow);
    }

    function handleDelete() {
        closeRow();
        onDelete(record);
    }

    function renderDeleteButton() {
        return (
            <TouchTarget
                aria-hidden={!isSwiped}
                isLocked={!isSwiped}
                style={[styles.deleteButton, !isSwiped && styles.hidden]}
                onPress={handleDelete}
            >
                <Icon name="delete" color={WHITE} />
                <Text variant="smallStrong" style={styles.deleteLabel}>
                    Delete
                </Text>
            </TouchTarget>
        );
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            overshootRight={false}
            containerStyle={styles.container}
            childrenContainerStyle={styles.row}
            renderRightActions={renderDeleteButton}
            onSwipeableOpenStartDrag={handleSwipe}
            onSwipeableClose={() => setIsSwiped(false)}
        >
            <RecordRow
                record={record}
                isLocked={isSwiped}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleDelete}
                onLongPress={handleDelete}
            />
        </ReanimatedSwipeable>
    );
});

const styles = StyleSheet.create({
    container: { marginBottom: SPACING.sm },
    row: { marginHorizontal: GUTTER },
    deleteButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        minWidth: 88,
        paddingHorizontal: SPACING.md,
        marginRight: GUTTER,
        borderRadius: RADIUS.row,
        backgroundColor: RED,
    },
    deleteLabel: { color: WHITE },
    hidden: { opacity: 0 },
});
