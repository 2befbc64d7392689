import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { Section } from '../design-system/section';
import { useOpenRecordScreen } from '../navigation/record-scope';

export function EmptySection({ title, emptyRow, onPress }) {
    return (
        <Section title={title}>
            <ListCard>
                <ListRow tone="accent" {...emptyRow} onPress={onPress} />
            </ListCard>
        </Section>
    );
}

/** While `isEmpty`, shows `emptyRow` (ListRow props) instead of `children`. */
export function EditableSection({
    title,
    routeName,
    isEmpty,
    emptyRow,
    children,
}) {
    const openScreen = useOpenRecordScreen();

    function openEditor() {
        openScreen(routeName);
    }

    if (isEmpty) {
        return (
            <EmptySection
                title={title}
                emptyRow={emptyRow}
                onPress={openEditor}
            />
        );
    }

    return (
        <Section
            title={title}
            action={{
                label: 'Edit',
                'aria-label': `Edit ${title.toLowerCase()}`,
                onPress: openEditor,
            }}
        >
            {children}
        </Section>
    );
}
