import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { applyChanges, listChanges } from '../../lib/domain/field-changes';
import { useDraft } from './use-draft';

/** A form that starts from its draft, and stores its changes there. */
export function useDraftForm({ title, draftTarget, schema, defaultValues }) {
    const { hasWriteFailed, readChanges, scheduleChanges, writeChanges } =
        useDraft(draftTarget, title);
    const [savedValues] = useState(defaultValues);
    const [initialValues] = useState(() =>
        applyChanges(savedValues, readChanges()),
    );
    const [isRestored, setIsRestored] = useState(initialValues !== savedValues);
    const [hasChanges, setHasChanges] = useState(isRestored);
    const isClosedRef = useRef(false);
    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: initialValues,
    });

    const removeSupersededChanges = useEffectEvent(() =>
        writeChanges(listChanges(savedValues, initialValues)),
    );

    const handleChange = useEffectEvent((values) => {
        if (isClosedRef.current) {
            return;
        }

        const changes = listChanges(savedValues, values);

        scheduleChanges(changes);
        setHasChanges(changes.length > 0);

        if (changes.length === 0) {
            setIsRestored(false);
        }
    });

    useEffect(() => {
        removeSupersededChanges();
    }, []);

    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values }) => handleChange(values),
            }),
        [form],
    );

    /** Discards the draft, and ignores any later change. */
    function closeDraft() {
        isClosedRef.current = true;
        writeChanges([]);
    }

    return {
        closeDraft,
        form,
        hasChanges,
        hasDraftWriteFailed: hasWriteFailed,
        isRestored,
        savedValues,
    };
}
