import { screen } from '@testing-library/react-native';
import {
    createPhone,
    getButton,
    pressButtons,
    relaunchApp,
    renderApp,
    saveForm,
} from '../../../test/render-app';

const OFFER_TITLE = /for emergencies\?/;
const CALL = ['I had an accident', 'Yes', 'Call emergency services'];

function renderInRegion(regionCode) {
    const phone = createPhone();

    phone.region.getRegionCode = () => regionCode;

    return renderApp(phone);
}

async function renderOffer(regionCode = 'US') {
    const phone = await renderInRegion(regionCode);

    await pressButtons('Dismiss');

    return phone;
}

test("Home shows no offer beside the profile's banner", async () => {
    await renderInRegion('US');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the offer names the number and the country', async () => {
    await renderOffer('AU');

    expect(getButton(OFFER_TITLE)).toHaveTextContent(/000.*Australia/);
});

test.each(['DE', null])('the region %j has no offer', async (regionCode) => {
    await renderOffer(regionCode);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the call button dials 112 until the offer is accepted', async () => {
    const phone = await renderOffer();

    await pressButtons(...CALL);

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('the call button dials an accepted number', async () => {
    const phone = await renderOffer();

    await pressButtons(OFFER_TITLE, 'Use 911', 'Save', ...CALL);

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a dismissed offer stays dismissed after a relaunch', async () => {
    const phone = await renderOffer();

    await pressButtons('Dismiss');
    await relaunchApp(phone);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('saving another number ends the offer', async () => {
    await renderOffer('JP');

    await saveForm(OFFER_TITLE, { 'Emergency number': '110' });

    expect(getButton('I had an accident')).toBeVisible();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('saving the unchanged default replaces damaged settings', async () => {
    const phone = createPhone();
    phone.disk.keyValues.set('settings', '{');
    await renderApp(phone);

    await pressButtons('Settings', 'Emergency number', 'Save', 'Back');

    expect(screen.queryByRole('alert')).toBeNull();
});
