import {
    formatDate,
    formatTimeWithSeconds,
    formatUtcOffset,
    getAccidentLocalTime,
    toLocalTime,
} from '../domain/local-time';
import { formatOffset, isAddedLater } from '../domain/offsets';
import { PHOTO_LABELS } from '../domain/photo';
import { getPhotoLabel } from '../domain/photo-subjects';
import {
    formatPhotoNumber,
    getImportedPhotos,
    getTimelinePhotos,
} from '../domain/photos';
import { formatCount } from '../domain/text-format';
import { renderList, renderNote, renderSection } from './blocks';
import { html } from './html';
import { renderValue } from './template-parts';

function renderOffset(photo) {
    return html`<p class="monospace">${formatOffset(photo.offsetSeconds)}</p>
        ${isAddedLater(photo) && html`<strong>added later</strong>`}`;
}

function renderCaptureTime(photo, record) {
    const localTime = toLocalTime(photo.capturedAt, record);
    const date = formatDate(localTime);
    const isOtherDay = date !== formatDate(getAccidentLocalTime(record));

    return html`<p>${formatTimeWithSeconds(localTime)}</p>
        ${isOtherDay && html`<p class="muted">${date}</p>`}`;
}

/** `predicate` completes "1 photo was" or "2 photos were". */
function renderCountNote(photoCount, predicate) {
    const verb = photoCount === 1 ? 'was' : 'were';

    return (
        photoCount > 0 &&
        renderNote(`${formatCount(photoCount, 'photo')} ${verb} ${predicate}.`)
    );
}

function renderTimelineRows(record) {
    return renderList({
        heading: renderNote(
            `Times come from the phone's clock at each shutter press, and are shown in ${formatUtcOffset(record.utcOffsetMinutes)}.`,
        ),
        widths: [12, 28, 14, 18, 28],
        headerCells: ['No.', 'Offset', 'Time', 'Step', PHOTO_LABELS.caption],
        items: getTimelinePhotos(record).map((photo) => ({
            cells: [
                formatPhotoNumber(photo),
                renderOffset(photo),
                renderCaptureTime(photo, record),
                getPhotoLabel(photo),
                renderValue(photo.caption),
            ],
        })),
    });
}

export function renderTimelinePage(record, photos) {
    const excludedCount = record.photos.length - photos.length;
    const blocks = [
        record.photos.length + record.uncopiedPhotoCount === 0 &&
            renderNote('This record has no photos.'),
        renderCountNote(excludedCount, 'left out of this report'),
        renderCountNote(
            record.uncopiedPhotoCount,
            'not in the saved copy from which this record was restored',
        ),
        renderCountNote(
            getImportedPhotos(photos).length,
            'imported. This timeline lists only photos taken in the app',
        ),
        renderTimelineRows(record),
    ];

    return renderSection({ title: 'Evidence timeline', blocks });
}
