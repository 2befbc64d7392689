import { formatDate, toLocalTime } from '../../lib/domain/local-time';
import { formatCount } from '../../lib/domain/text-format';
import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { Section } from '../design-system/section';
import { useRecord } from '../navigation/record-scope';

function describeSource({ uncopiedPhotoCount }) {
    return uncopiedPhotoCount === 0
        ? 'From a saved copy'
        : `${formatCount(uncopiedPhotoCount, 'photo')} stayed behind`;
}

export function SaveCopySection({ onSaveCopy }) {
    const record = useRecord();

    return (
        <Section title="Saved copy">
            <ListCard>
                {record.restoredAt !== null && (
                    <ListRow
                        icon="openCopy"
                        title={`Restored on ${formatDate(toLocalTime(record.restoredAt, record))}`}
                        subtitle={describeSource(record)}
                        hasChevron={false}
                    />
                )}
                <ListRow
                    icon="savedCopy"
                    title="Save a copy"
                    subtitle="To keep, or for another phone"
                    onPress={onSaveCopy}
                />
            </ListCard>
        </Section>
    );
}
