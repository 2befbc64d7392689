import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { useAppStore, useDraftKeys } from '../../lib/store/store-context';
import { getRowCardStyle } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { SPACING } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';
import { DRAFT_TITLE, IN_MEMORY_DRAFT_MESSAGE } from '../forms/unsaved-changes';
import { useRecord } from '../navigation/record-scope';
import { useFormatAccidentTime } from './use-format-accident-time';

// Omits the draft's changes, so that a keystroke does not render its row.
function summarizeDraft(draft) {
    return { ...draft?.target, title: draft?.values.title };
}

function DraftRow({ draftKey, style }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const formatAccidentTime = useFormatAccidentTime();
    const screenRecord = useRecord();
    const { editorName, recordId, itemId, title } = useAppStore(
        useShallow((state) => summarizeDraft(state.drafts[draftKey])),
    );
    const record = useAppStore((state) => state.records[recordId]);
    const hasWriteFailed = useAppStore(
        (state) => draftKey in state.draftSaveErrors,
    );

    if (screenRecord && screenRecord.id !== recordId) {
        return null;
    }

    const recordLabels =
        record && !screenRecord
            ? [record.isPractice && 'Practice', formatAccidentTime(record)]
            : [];

    return (
        <ListRow
            icon="draft"
            tone={hasWriteFailed ? 'danger' : 'accent'}
            title={DRAFT_TITLE}
            subtitle={joinNonEmpty(
                [
                    joinNonEmpty([title, ...recordLabels]),
                    hasWriteFailed && IN_MEMORY_DRAFT_MESSAGE,
                ],
                '\n',
            )}
            style={[styles.row, style]}
            onPress={() =>
                navigation.navigate(editorName, { recordId, itemId })
            }
        />
    );
}

/** A row for each draft. On a record's screen, only for that record's drafts. */
export function DraftList({ rowStyle }) {
    return useDraftKeys().map((draftKey) => (
        <DraftRow key={draftKey} draftKey={draftKey} style={rowStyle} />
    ));
}

const useStyles = createStylesHook((colors) => ({
    row: { ...getRowCardStyle(colors), paddingHorizontal: SPACING.lg },
}));
