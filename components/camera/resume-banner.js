import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { View } from 'react-native';
import { formatDate, toLocalTime } from '../../lib/domain/local-time';
import { useActions } from '../../lib/store/store-context';
import { LinkButton } from '../design-system/button';
import { getRowCardStyle } from '../design-system/card';
import { IconButton } from '../design-system/icon-button';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { createStylesHook } from '../design-system/use-theme';
import { openGuide } from '../navigation/open-guide';
import { useRecord } from '../navigation/record-scope';
import { useTimeFormat } from '../navigation/region-scope';
import { CameraQueueContext } from './camera-scope';

export function ResumeBanner({ onDismiss }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const record = useRecord();
    const enqueueCameraTask = use(CameraQueueContext);
    const { startRecord } = useActions();
    const { formatLocalTime } = useTimeFormat();
    const startTime = toLocalTime(record.createdAt, record);
    const dateText = `Started ${formatDate(startTime)}`;
    const timeText = `at ${formatLocalTime(startTime)}`;
    const noun = record.isPractice ? 'practice run' : 'record';

    useAnnouncement(`Continuing a ${noun}. ${dateText} ${timeText}`);

    function startNewRecord() {
        openGuide(navigation, startRecord({ isPractice: false }));
    }

    return (
        <View style={styles.banner}>
            <View style={styles.content}>
                <View accessible style={styles.text}>
                    <Text variant="badge">{dateText}</Text>
                    <Text variant="small" tone="muted">
                        {timeText}
                    </Text>
                </View>
                <LinkButton
                    label="Start a new record"
                    onPress={() => enqueueCameraTask(startNewRecord)}
                />
            </View>
            <IconButton label="Dismiss" icon="close" onPress={onDismiss} />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    banner: { ...getRowCardStyle(colors), gap: 0, paddingLeft: SPACING.md },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.xs,
    },
    text: { maxWidth: '100%', paddingVertical: SPACING.xs },
}));
