import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { getDraftKey } from '../../lib/domain/draft';
import { applyChanges, listChanges } from '../../lib/domain/field-changes';
import { StoreContext, useActions } from '../../lib/store/store-context';

/** Reads the store without a subscription, so a keystroke causes no render. */
function useRouteDraft(title, itemId) {
    const store = use(StoreContext);
    const { discardDraft, saveDraft } = useActions();
    const { name, params } = useRoute();
    const target = {
        editorName: name,
        recordId: params?.recordId ?? null,
        itemId: itemId ?? params?.itemId ?? null,
    };

    function readChanges() {
        const draft = store.getState().drafts[getDraftKey(target)];

        return draft?.values.changes ?? [];
    }

    function writeChanges(changes) {
        if (isEqual(changes, readChanges())) {
            return;
        }

        if (changes.length > 0) {
            saveDraft(target, { title, changes });
        } else {
            discardDraft(target);
        }
    }

    return { readChanges, writeChanges };
}

/** A form that starts from its route's draft, and updates it on each change. */
export function useDraftForm({ title, itemId, schema, defaultValues }) {
    const { readChanges, writeChanges } = useRouteDraft(title, itemId);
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

        writeChanges(changes);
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

    return { closeDraft, form, hasChanges, isRestored, savedValues };
}
