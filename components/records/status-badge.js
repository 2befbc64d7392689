import {
    getDisplayStatus,
    STATUS_LABELS,
} from '../../lib/domain/display-status';
import { Badge } from '../design-system/badge';

const APPEARANCES = {
    capturing: { icon: 'camera', tone: 'muted' },
    needs_details: { icon: 'edit', tone: 'accent' },
    driver_unknown: { icon: 'person', tone: 'muted' },
    no_other_vehicle: { icon: 'car', tone: 'muted' },
    complete: { icon: 'check', tone: 'success' },
};

export function StatusBadge({ record }) {
    const status = getDisplayStatus(record);

    return <Badge label={STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
