import { useState } from 'react';

/**
 * Returns `value`, or its last defined value. A screen stays mounted for a
 * moment after the record or photo that it shows has been deleted.
 */
export function useRetainedValue(value) {
    const [retainedValue, setRetainedValue] = useState(value);

    if (value !== undefined && value !== retainedValue) {
        setRetainedValue(value);
    }

    return value ?? retainedValue;
}
