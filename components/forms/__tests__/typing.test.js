import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    advanceTimers,
    pressButtons,
    renderRecordDetail,
    sendAppToBackground,
} from '../../../test/render-app';
import { DRAFT_WRITE_DELAY_MS } from '../use-draft';

/** Unlike userEvent, it advances no timer. */
function typeNotes(text) {
    return act(async () =>
        fireEvent.changeText(screen.getByLabelText('Notes'), text),
    );
}

async function renderTypedNotes() {
    const phone = await renderRecordDetail();

    await pressButtons('Add notes');
    await typeNotes('Wet');

    return phone;
}

function getStoredText(phone) {
    return [...phone.disk.keyValues.values()].join();
}

// A host element gets a new props object each time that it renders.
function listTextProps() {
    return screen
        .getAllByText(/./, { includeHiddenElements: true })
        .map(({ props }) => props);
}

test('a keystroke and its draft render only the edited field', async () => {
    await renderTypedNotes();
    await advanceTimers(DRAFT_WRITE_DELAY_MS);
    const previousProps = new Set(listTextProps());

    await typeNotes('Wet road');
    await advanceTimers(DRAFT_WRITE_DELAY_MS);

    const renderedTexts = listTextProps()
        .filter((props) => !previousProps.has(props))
        .map(({ children }) => children);
    expect(renderedTexts).toEqual(['Notes', '8 / 5000']);
});

test('a keystroke does not write to storage', async () => {
    const phone = await renderTypedNotes();

    await advanceTimers(DRAFT_WRITE_DELAY_MS - 1);

    expect(getStoredText(phone)).not.toContain('Wet');
});

test('continuous typing does not postpone the write', async () => {
    const phone = await renderTypedNotes();
    await advanceTimers(DRAFT_WRITE_DELAY_MS - 1);

    await typeNotes('Wet road');
    await advanceTimers(1);

    expect(getStoredText(phone)).toContain('Wet road');
});

test.each([
    ['the app enters the background', sendAppToBackground],
    ['the editor unmounts', () => screen.unmount()],
])('the draft is written at once when %s', async (_, interruptEditor) => {
    const phone = await renderTypedNotes();

    await interruptEditor();
    await advanceTimers(0);

    expect(getStoredText(phone)).toContain('Wet');
});
