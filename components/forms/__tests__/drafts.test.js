import { screen } from '@testing-library/react-native';
import { launchStore } from '../../../test/launch-store';
import {
    advanceTimers,
    createPhoneWithRecords,
    fillFields,
    getButton,
    getStoredRecord,
    pressButtons,
    relaunchFromBackground,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
    triggerShortcut,
} from '../../../test/render-app';
import { DRAFT_WRITE_DELAY_MS } from '../use-draft';

const DRAFT_BUTTON = /Unsaved changes/;
const STATEMENT = 'The light was red.';

async function typeStatement() {
    const phone = await renderRecordDetail();

    await pressButtons('Add a witness');
    await fillFields({ Statement: STATEMENT });

    return phone;
}

async function reopenStatement() {
    const phone = await typeStatement();

    await relaunchFromBackground(phone);
    await pressButtons(DRAFT_BUTTON);

    return phone;
}

test('Home names the editor and the record of a draft', async () => {
    const phone = await typeStatement();

    await relaunchFromBackground(phone);

    expect(getButton(DRAFT_BUTTON)).toHaveTextContent(
        /Witness · 8 Jan 2027, 5:42 PM/,
    );
});

test('the editor restores a draft and marks it as unsaved', async () => {
    await reopenStatement();

    expect(screen.getByLabelText('Statement')).toHaveDisplayValue(STATEMENT);
    expect(screen.getByRole('alert')).toHaveTextContent(/Unsaved changes/);
});

test('"Add a witness" restores the draft of a new witness', async () => {
    await relaunchFromBackground(await typeStatement());

    await pressButtons('8 Jan 2027', 'Add a witness');

    expect(screen.getByLabelText('Statement')).toHaveDisplayValue(STATEMENT);
});

test('a restored draft can be saved without another change', async () => {
    const phone = await reopenStatement();

    await pressButtons('Save');

    expect(getStoredRecord(phone).witnesses).toMatchObject([
        { statement: STATEMENT },
    ]);
});

test.each([
    [['Save']],
    [['Back', 'Discard changes']],
    [['Discard', 'Discard changes']],
])('%j removes the draft', async (buttonNames) => {
    const phone = await reopenStatement();

    await pressButtons(...buttonNames);
    await relaunchFromBackground(phone);

    expect(screen.queryByText(DRAFT_BUTTON)).toBeNull();
});

test('discarding a restored draft shows the saved values', async () => {
    await reopenStatement();

    await pressButtons('Discard', 'Discard changes');

    expect(screen.getByLabelText('Statement')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
});

test('reverting every change removes the draft', async () => {
    const phone = await reopenStatement();

    await fillFields({ Statement: '' });
    await relaunchFromBackground(phone);

    expect(screen.queryByText(DRAFT_BUTTON)).toBeNull();
});

test('the shortcut closes an editor and keeps its draft', async () => {
    const phone = await typeStatement();

    await triggerShortcut(phone);
    await pressButtons('Close', 'Finish now', 'Done for now', DRAFT_BUTTON);

    expect(screen.getByLabelText('Statement')).toHaveDisplayValue(STATEMENT);
});

test.each(['Save', 'Back'])(
    'on a full disk, the driver can return to the camera after %s and keep the text',
    async (buttonName) => {
        const phone = await renderFirstCaptureStep();
        phone.disk.isFull = true;
        await pressButtons('Help', 'Add a witness');
        await fillFields({ Statement: STATEMENT });

        await pressButtons(buttonName, 'Go back and finish later');
        await pressButtons('Help', 'Add a witness');

        expect(screen.getByLabelText('Statement')).toHaveDisplayValue(
            STATEMENT,
        );
    },
);

test.each([[[]], [['Back']], [['Back', 'Go back and finish later']]])(
    'on a full disk, the screen after %j says that the draft is not stored',
    async (buttonNames) => {
        const phone = await typeStatement();
        phone.disk.isFull = true;
        await advanceTimers(DRAFT_WRITE_DELAY_MS);

        await pressButtons(...buttonNames);

        expect(screen.getByText(/only while Scenekeep is open/)).toBeVisible();
    },
);

test('a draft does not revert a field that was saved later', async () => {
    const phone = await renderRecordDetail();
    await pressButtons('Add the other driver');
    await fillFields({ Insurer: 'Example Mutual' });
    const { id, otherDriver } = getStoredRecord(phone);
    const { actions } = await launchStore(phone);
    await actions.updateRecord(id, {
        otherDriver: { ...otherDriver, name: 'Lee' },
    });
    await relaunchFromBackground(phone);

    await pressButtons(DRAFT_BUTTON, 'Save');

    expect(getStoredRecord(phone).otherDriver).toMatchObject({
        name: 'Lee',
        insurer: 'Example Mutual',
    });
});

test('another record does not receive the draft', async () => {
    await renderApp(await createPhoneWithRecords({}, {}));
    await pressButtons('8 Jan 2027', 'Add notes');
    await fillFields({ Notes: 'Wet road' });
    await pressButtons('Back', 'Go back and finish later', 'Back');

    await pressButtons('9 Jan 2027', 'Add notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

test('the profile, which has no record, keeps a draft', async () => {
    const phone = await renderApp();
    await pressButtons('My vehicle and policy');
    await fillFields({ Plate: 'KX-4' });

    await relaunchFromBackground(phone);
    await pressButtons(DRAFT_BUTTON);

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KX-4');
});
