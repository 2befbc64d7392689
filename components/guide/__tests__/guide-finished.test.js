import { screen } from '@testing-library/react-native';
import { listFilePaths } from '../../../test/fakes/disk';
import {
    getButton,
    pressButtons,
    queryThumbnails,
    renderApp,
    saveForm,
} from '../../../test/render-app';

async function renderGuideFinished(startButtonName = 'I had an accident') {
    const phone = await renderApp();

    await pressButtons(
        startButtonName,
        'No',
        "Yes, I'm safe",
        'Take photo',
        'Add another',
        'Finish now',
        'Finish now',
    );

    return phone;
}

test('shows the photo count and the strip', async () => {
    await renderGuideFinished();

    expect(screen.getByText('2 photos saved')).toBeVisible();
    expect(queryThumbnails()).toHaveLength(2);
});

test.each([
    ['Add a witness', { Name: 'Priya Nair' }, '1 added'],
    ["Get the other driver's number", { Phone: '555 0142' }, '555 0142'],
    ['Note where you are', { Location: 'Mill Road' }, 'Mill Road'],
])(
    '%j returns here and confirms the entry',
    async (buttonName, values, expectedText) => {
        await renderGuideFinished();

        await saveForm(buttonName, values);

        expect(getButton(buttonName)).toHaveTextContent(expectedText, {
            exact: false,
        });
    },
);

test('one tap opens the dialer', async () => {
    const phone = await renderGuideFinished();

    await pressButtons('Call emergency services');

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
});

test("does not say that names can wait without the other driver's number", async () => {
    await renderGuideFinished();

    expect(screen.queryByText(/can wait/)).toBeNull();
});

test("says that names can wait once the other driver's number is saved", async () => {
    await renderGuideFinished();

    await saveForm("Get the other driver's number", { Phone: '555 0142' });

    expect(screen.getByText(/can wait/)).toBeVisible();
});

test('a practice run can be deleted', async () => {
    const phone = await renderGuideFinished('Practice run');

    await pressButtons('Delete this practice run', 'Delete practice run');

    expect(getButton('I had an accident')).toBeVisible();
    expect(listFilePaths(phone.disk)).toEqual([]);
});

test.each([
    [[]],
    [['Show my details']],
    [['Add a witness']],
    [['Add details now']],
    [['Add details now', 'Add more photos']],
    [['Add details now', 'Preview report']],
])('a practice run is marked after pressing %j', async (buttonNames) => {
    await renderGuideFinished('Practice run');

    await pressButtons(...buttonNames);

    expect(screen.getByText('Practice')).toBeVisible();
});
