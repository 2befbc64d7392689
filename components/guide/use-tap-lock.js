import { useEffect, useState } from 'react';

export const TAP_LOCK_MS = 350;

/**
 * Returns true for a moment after `promptKey` changes. Successive prompts have
 * buttons at the same position, so a double tap would otherwise answer two.
 */
export function useTapLock(promptKey) {
    const [unlockedKey, setUnlockedKey] = useState(promptKey);

    useEffect(() => {
        const timer = setTimeout(() => setUnlockedKey(promptKey), TAP_LOCK_MS);

        return () => clearTimeout(timer);
    }, [promptKey]);

    return promptKey !== unlockedKey;
}
