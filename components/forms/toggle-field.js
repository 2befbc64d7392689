import { useController } from 'react-hook-form';
import { ToggleRow } from '../design-system/toggle-row';

export function ToggleField({ name, ...rowProps }) {
    const { value, onChange } = useController({ name }).field;

    return <ToggleRow value={value} onChange={onChange} {...rowProps} />;
}
