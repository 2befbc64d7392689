import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { hasAnyValue, MORE_DETAILS_TITLE } from '../../lib/domain/facts';
import { LinkButton } from '../design-system/button';
import { FieldGroupTitle } from './field-group-title';

/** Stays true, so that a field does not unmount while the user clears it. */
function useHasHadValue(fieldNames) {
    const hasValue = useWatch({ name: fieldNames, compute: hasAnyValue });
    const [hasHadValue, setHasHadValue] = useState(hasValue);

    if (hasValue && !hasHadValue) {
        setHasHadValue(true);
    }

    return hasHadValue;
}

/**
 * Shows the fields `fieldNames` while the value of the field `dependsOn`
 * satisfies `isApplicable`. A field with a value is never hidden.
 */
export function ConditionalFields({
    fieldNames,
    dependsOn,
    isApplicable,
    children,
}) {
    const hasHadValue = useHasHadValue(fieldNames);
    const value = useWatch({ name: dependsOn });

    return (hasHadValue || isApplicable(value)) && children;
}

/** Collapsed until it is pressed or one of `fieldNames` has a value. */
export function MoreDetails({ fieldNames, children }) {
    const hasHadValue = useHasHadValue(fieldNames);
    const [isExpanded, setIsExpanded] = useState(false);

    if (isExpanded || hasHadValue) {
        return (
            <>
                <FieldGroupTitle>{MORE_DETAILS_TITLE}</FieldGroupTitle>
                {children}
            </>
        );
    }

    return (
        <LinkButton
            label={MORE_DETAILS_TITLE}
            icon="showMore"
            aria-expanded={false}
            style={styles.button}
            onPress={() => setIsExpanded(true)}
        />
    );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
