import { screen } from '@testing-library/react-native';
import {
    createPhone,
    getButton,
    pressButtons,
    relaunchApp,
    renderApp,
    saveForm,
} from '../../../test/render-app';

const BANNER_TITLE = /for emergencies\?/;
const CALL = ['I had an accident', 'Yes', 'Call emergency services'];

function renderInRegion(regionCode) {
    const phone = createPhone();

    phone.region.getRegionCode = () => regionCode;

    return renderApp(phone);
}

async function renderNumberBanner(regionCode = 'US') {
    const phone = await renderInRegion(regionCode);

    await pressButtons('Dismiss');

    return phone;
}

test("Home shows only the profile's banner until that is dismissed", async () => {
    await renderInRegion('US');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('the banner names the number and the country', async () => {
    await renderNumberBanner('AU');

    expect(getButton(BANNER_TITLE)).toHaveTextContent(/000.*Australia/);
});

test.each(['DE', null])('the region %j has no banner', async (regionCode) => {
    await renderNumberBanner(regionCode);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('the call button dials 112 until the regional number is saved', async () => {
    const phone = await renderNumberBanner();

    await pressButtons(...CALL);

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('the call button dials an accepted number', async () => {
    const phone = await renderNumberBanner();

    await pressButtons(BANNER_TITLE, 'Use 911', 'Save', ...CALL);

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a dismissed banner stays dismissed after a relaunch', async () => {
    const phone = await renderNumberBanner();

    await pressButtons('Dismiss');
    await relaunchApp(phone);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('saving another number dismisses the banner', async () => {
    await renderNumberBanner('JP');

    await saveForm(BANNER_TITLE, { 'Emergency number': '110' });

    expect(getButton('I had an accident')).toBeVisible();
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('saving the unchanged default replaces damaged settings', async () => {
    const phone = createPhone();
    phone.disk.keyValues.set('settings', '{');
    await renderApp(phone);

    await pressButtons('Settings', 'Emergency number', 'Save', 'Back');

    expect(screen.queryByRole('alert')).toBeNull();
});
