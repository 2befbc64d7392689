import { ListRow } from '../design-system/list-row';

export function ImportRow({ onPress }) {
    return (
        <ListRow
            icon="images"
            title="Add from my photos"
            subtitle="Photos taken outside Scenekeep"
            onPress={onPress}
        />
    );
}
