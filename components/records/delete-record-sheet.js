import { findCoverPhoto } from '../../lib/domain/photos';
import { formatCount } from '../../lib/domain/text-format';
import { useActions } from '../../lib/store/store-context';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { RecordCard } from './record-row';
import { useFormatAccidentTime } from './use-format-accident-time';

export function DeleteRecordSheet({ record, onDeleted, onCancel }) {
    const { deleteRecord } = useActions();
    const formatAccidentTime = useFormatAccidentTime();
    const noun = record.isPractice ? 'practice run' : 'record';
    const photoCount = record.photos.length;
    const photoClause =
        photoCount > 0 ? `, its ${formatCount(photoCount, 'photo')}` : '';

    async function handleConfirm() {
        await deleteRecord(record.id);
        onDeleted();
    }

    return (
        <ConfirmationSheet
            title={`Delete this ${noun}?`}
            message={`The ${noun} of ${formatAccidentTime(record)}${photoClause} and its report will be removed from this phone for good.`}
            summary={
                <RecordCard
                    record={record}
                    coverPhoto={findCoverPhoto(record.photos)}
                />
            }
            confirmLabel={`Delete ${noun}`}
            onConfirm={handleConfirm}
            onCancel={onCancel}
        />
    );
}
