import { useEffect, useEffectEvent } from 'react';

export function DatePicker({ mode, label, value, onChange }) {
    const reportInitialValue = useEffectEvent(() => onChange(value));

    useEffect(() => {
        reportInitialValue();
    }, []);

    // Like the system picker, it reports complete values only.
    function handleChange({ target }) {
        if (target.validity.valid) {
            onChange(target.value);
        }
    }

    return (
        <input
            type={mode}
            aria-label={label}
            defaultValue={value}
            max={mode === 'date' ? '9999-12-31' : undefined}
            required
            autoFocus
            className="date-picker"
            onChange={handleChange}
        />
    );
}
