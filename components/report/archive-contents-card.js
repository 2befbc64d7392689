import { formatCount } from '../../lib/domain/text-format';
import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';

function describePhotoCount(contents) {
    if (contents === null) {
        return 'Full-size photos';
    }

    return contents.photoCount === 0
        ? 'No photos selected'
        : formatCount(contents.photoCount, 'full-size photo');
}

/** `contents` is null until the photos have been checked. */
export function ArchiveContentsCard({ contents, omittedPhotoCount }) {
    return (
        <ListCard>
            <ListRow
                icon="image"
                title={describePhotoCount(contents)}
                subtitle="With a list of checksums"
                hasChevron={false}
            />
            {omittedPhotoCount > 0 && (
                <ListRow
                    icon="lock"
                    title={`${formatCount(omittedPhotoCount, 'photo')} not included`}
                    subtitle="License, insurance or left out by you"
                    hasChevron={false}
                />
            )}
        </ListCard>
    );
}
