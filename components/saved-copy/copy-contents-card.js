import { formatCount, joinNonEmpty } from '../../lib/domain/text-format';
import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';

function describePhotos({ excludedPhotoCount, hasDocumentPhotos }) {
    const description = joinNonEmpty(
        [
            hasDocumentPhotos && 'License and insurance photos too',
            excludedPhotoCount > 0 &&
                `Includes ${excludedPhotoCount} left out of the report`,
        ],
        '\n',
    );

    return description || 'With a list of checksums';
}

/** `contents` is null until the report is built and the photos are checked. */
export function CopyContentsCard({ contents, hasPhotos }) {
    return (
        <ListCard>
            <ListRow
                icon="report"
                title="The report and all typed details"
                subtitle="Readable without Scenekeep"
                hasChevron={false}
            />
            {contents === null && hasPhotos && (
                <ListRow
                    icon="images"
                    title="Full-size photos"
                    hasChevron={false}
                />
            )}
            {contents?.photoCount > 0 && (
                <ListRow
                    icon="images"
                    title={formatCount(contents.photoCount, 'full-size photo')}
                    subtitle={describePhotos(contents)}
                    hasChevron={false}
                />
            )}
            {contents?.omittedDocumentCount > 0 && (
                <ListRow
                    icon="lock"
                    title={`${formatCount(contents.omittedDocumentCount, 'photo')} will stay behind`}
                    subtitle="Left out of the report, and may show a document"
                    hasChevron={false}
                />
            )}
        </ListCard>
    );
}
