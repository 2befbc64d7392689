import { View } from 'react-native';
import { useServices } from '../../lib/store/services-context';
import { Text } from './text';
import { AMBER, RADIUS, SPACING } from './theme';
import { useAnnouncement } from './use-announcement';
import { createStylesHook } from './use-theme';

const ANNOUNCEMENT_STEP_PERCENT = 25;

/** Keeps the display on while it is mounted. `totalCount` can be 0. */
export function ProgressBar({ label, completedCount, totalCount }) {
    const styles = useStyles();
    const { KeepAwake } = useServices();
    const percent = Math.round(
        (100 * completedCount) / Math.max(totalCount, 1),
    );
    const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);

    useAnnouncement(announcedPercent > 0 && `${announcedPercent} percent`);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.container}
        >
            <KeepAwake />
            <View style={styles.track}>
                <View style={[styles.fill, { width: `${percent}%` }]} />
            </View>
            <Text variant="mono" tone="muted" isCentered>
                {label}
            </Text>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    container: { gap: SPACING.md },
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
    fill: {
        minWidth: 8,
        height: 8,
        borderRadius: RADIUS.pill,
        backgroundColor: AMBER,
    },
}));
