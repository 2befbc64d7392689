import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../lib/domain/text-format';
import { Button, LinkButton } from '../design-system/button';
import { ActionBar, Screen, ScreenScrollView } from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { PracticeBadge } from '../navigation/practice-marks';
import { useRecord } from '../navigation/record-scope';
import { PhotoStrip } from '../photos/photo-strip';
import { DeleteRecordSheet } from '../records/delete-record-sheet';
import { UnsavedProgressNotice } from '../records/storage-notices';
import { GuideHeading } from './guide-heading';
import { SceneTasks } from './scene-tasks';

function PhotoSummary({ photos }) {
    if (photos.length === 0) {
        return (
            <GuideHeading
                icon="camera"
                title="No photos taken"
                message="You can add photos, names and notes to this record later."
            />
        );
    }

    return (
        <>
            <GuideHeading
                icon="check"
                tone="success"
                title={`${formatCount(photos.length, 'photo')} saved`}
                message="Names and notes can wait until you are home."
            />
            <View style={styles.strip}>
                <PhotoStrip photos={photos} size={72} />
            </View>
        </>
    );
}

export function GuideFinished({ isLocked }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const record = useRecord();
    const [isDeleting, setIsDeleting] = useState(false);

    function openHome() {
        navigation.popTo('Home');
    }

    return (
        <Screen
            sheet={
                isDeleting && (
                    <DeleteRecordSheet
                        record={record}
                        onDeleted={openHome}
                        onCancel={() => setIsDeleting(false)}
                    />
                )
            }
        >
            <View
                style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
            >
                {record.isPractice && (
                    <>
                        <PracticeBadge />
                        <LinkButton
                            label="Delete this practice run"
                            tone="danger"
                            onPress={() => setIsDeleting(true)}
                        />
                    </>
                )}
            </View>
            <ScreenScrollView>
                <UnsavedProgressNotice />
                <PhotoSummary photos={record.photos} />
                <SceneTasks />
            </ScreenScrollView>
            <ActionBar>
                <Button
                    label="Done for now"
                    size="large"
                    isLocked={isLocked}
                    onPress={openHome}
                />
                <Button
                    label="Add details now"
                    variant="secondary"
                    size="large"
                    isLocked={isLocked}
                    onPress={() =>
                        navigation.replace('RecordDetail', {
                            recordId: record.id,
                        })
                    }
                />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: GUTTER,
    },
    strip: { marginHorizontal: -GUTTER, marginBottom: SPACING.xs },
});
