import { formatDate, getAccidentLocalTime } from '../../lib/domain/local-time';
import { useTimeFormat } from '../navigation/region-scope';

/** Returns a function from a record to text such as "8 Jan 2027, 5:42 PM". */
export function useFormatAccidentTime() {
    const { formatLocalTime } = useTimeFormat();

    return function formatAccidentTime(record) {
        const localTime = getAccidentLocalTime(record);

        return `${formatDate(localTime)}, ${formatLocalTime(localTime)}`;
    };
}
