import { useMemo } from 'react';
import { getListedPhotos } from '../../lib/domain/photos';
import { useRecord } from '../navigation/record-scope';

/** The record's numbered photos, which keep their identity until one changes. */
export function useListedPhotos() {
    const { photos } = useRecord();

    return useMemo(() => getListedPhotos({ photos }), [photos]);
}
