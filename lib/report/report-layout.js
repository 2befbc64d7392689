import { createCoverPage } from './cover-page';
import { renderDetailsPage } from './details-page';
import { createPhotoPages } from './photo-page';
import { renderTimelinePage } from './timeline-page';
import { renderWhatHappenedPage } from './what-happened-page';

/**
 * The parts of the report, in their printed order. `coverPage` and `photoPages`
 * are FixedPages; each of `textSections` takes as many pages as it needs.
 */
export function layOutReport({ record, builtAt, photos, coverPhoto }) {
    return {
        coverPage: createCoverPage({
            record,
            builtAt,
            photoCount: photos.length,
            photo: coverPhoto,
        }),
        textSections: [
            renderDetailsPage(record),
            renderWhatHappenedPage(record),
            renderTimelinePage(record, photos),
        ],
        photoPages: createPhotoPages(record, photos),
    };
}
