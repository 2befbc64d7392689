import { useState } from 'react';
import { LinkButton } from '../design-system/button';

/** Returns `isExpanded`, initially false, and the button that toggles it. */
export function useExpansion(buttonProps) {
    const [isExpanded, setIsExpanded] = useState(false);

    return {
        isExpanded,
        expansionButton: (
            <LinkButton
                {...buttonProps}
                icon={isExpanded ? 'showLess' : 'showMore'}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            />
        ),
    };
}
