import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../components/design-system/theme';
import { test } from './support/app-page';
import { runTour, TOUR_NAMES } from './tours/run-tour';

const CONTROL_SELECTOR =
    'button, input, textarea, [role=switch], [role=radio], [role=checkbox]';

async function findSeriousViolations({ page }) {
    const { violations } = await new AxeBuilder({ page })
        .include('main')
        .setLegacyMode()
        .analyze();

    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallControls({ phone }) {
    return phone
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
            (controls, minSize) =>
                controls
                    .filter(
                        ({ offsetWidth, offsetHeight }) =>
                            Math.min(offsetWidth, offsetHeight) < minSize,
                    )
                    .map(({ outerHTML }) => outerHTML),
            MIN_TOUCH_SIZE,
        );
}

for (const tourName of TOUR_NAMES) {
    test(`the ${tourName} screens are accessible in both themes`, async ({
        app,
    }) => {
        async function checkScreen(screenName, colorScheme) {
            const problems = [
                ...(await findSeriousViolations(app)),
                ...(await findSmallControls(app)),
            ];

            expect.soft(problems, `${screenName}, ${colorScheme}`).toEqual([]);
        }

        await runTour(app, { tourName, onScreen: checkScreen });
    });
}
