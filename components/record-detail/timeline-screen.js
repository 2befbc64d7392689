import { FlashList } from '@shopify/flash-list';
import { formatCount } from '../../lib/domain/text-format';
import { Divider } from '../design-system/card';
import { Screen, useBottomPadding } from '../design-system/screen';
import { GUTTER } from '../design-system/theme';
import { useColors } from '../design-system/use-theme';
import { useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import { TimelineRow } from './timeline-row';

export function TimelineScreen() {
    const { photos } = useRecord();
    const colors = useColors();
    const paddingBottom = useBottomPadding();

    return (
        <Screen style={{ backgroundColor: colors.surface }}>
            <ScreenHeader
                title="Photos"
                subtitle={`${formatCount(photos.length, 'photo')} · in the order taken`}
            />
            <FlashList
                data={photos}
                keyExtractor={(photo) => photo.id}
                renderItem={({ item }) => <TimelineRow photo={item} />}
                ItemSeparatorComponent={Divider}
                contentContainerStyle={{
                    paddingHorizontal: GUTTER,
                    paddingBottom,
                }}
            />
        </Screen>
    );
}
