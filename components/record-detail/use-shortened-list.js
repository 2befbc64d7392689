import { useState } from 'react';
import { LinkButton } from '../design-system/button';

const MAX_UNSHORTENED_COUNT = 4;
const SHORTENED_COUNT = 3;

/** Returns the first items of a long list, and a button that shows them all. */
export function useShortenedList(items, pluralNoun) {
    // A list that was short on opening is never shortened, so an added item is visible.
    const [isExpanded, setIsExpanded] = useState(
        items.length <= MAX_UNSHORTENED_COUNT,
    );

    if (isExpanded || items.length <= MAX_UNSHORTENED_COUNT) {
        return { visibleItems: items, showAllButton: null };
    }

    return {
        visibleItems: items.slice(0, SHORTENED_COUNT),
        showAllButton: (
            <LinkButton
                label={`Show all ${items.length} ${pluralNoun}`}
                onPress={() => setIsExpanded(true)}
            />
        ),
    };
}
