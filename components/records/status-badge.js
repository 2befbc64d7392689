import { STATUS_LABELS } from '../../lib/domain/record';
import { Badge } from '../design-system/badge';

const APPEARANCES = {
    capturing: { icon: 'camera', tone: 'muted' },
    needs_details: { icon: 'edit', tone: 'accent' },
    complete: { icon: 'check', tone: 'success' },
};

export function StatusBadge({ status }) {
    return <Badge label={STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
