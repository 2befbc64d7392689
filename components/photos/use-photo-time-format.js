import { formatDate, getAccidentLocalTime } from '../../lib/domain/local-time';
import { formatOffset } from '../../lib/domain/offsets';
import { isImported } from '../../lib/domain/photo-subjects';
import { useRecord } from '../navigation/record-scope';
import { useTimeFormat } from '../navigation/region-scope';

/** Returns a function from a photo to its offset, or to its file's own date. */
export function usePhotoTimeFormat() {
    const accidentYear = getAccidentLocalTime(useRecord()).slice(0, 4);
    const { formatLocalTime } = useTimeFormat();

    return function formatPhotoTime(photo) {
        if (!isImported(photo)) {
            return formatOffset(photo.offsetSeconds);
        }

        if (photo.fileDate === null) {
            return 'File has no date';
        }

        // Without the accident's own year, the text fits on one line of a row.
        const date = formatDate(photo.fileDate).replace(` ${accidentYear}`, '');

        return `File dated ${date}, ${formatLocalTime(photo.fileDate)}`;
    };
}
