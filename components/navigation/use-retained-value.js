import { useState } from 'react';

/**
 * Returns `value`, or its last defined value. A screen renders between the
 * deletion of its record or photo and the removal of its route.
 */
export function useRetainedValue(value) {
    const [retainedValue, setRetainedValue] = useState(value);

    if (value !== undefined && value !== retainedValue) {
        setRetainedValue(value);
    }

    return value ?? retainedValue;
}
