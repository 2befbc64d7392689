import { expect } from '@playwright/test';
import axe from 'axe-core';
import { MIN_TOUCH_SIZE } from '../components/design-system/theme';
import { test } from './support/app-fixture';
import { runTour, TOUR_NAMES } from './tours/run-tour';

const CONTROL_SELECTOR =
    'button, input, textarea, [role=switch], [role=radio], [role=checkbox]';

// Filtered in the page, so that Playwright does not serialize axe's whole result.
function findSeriousViolations({ phone }) {
    return phone.evaluate(async (element) => {
        const { violations } = await window.axe.run(element, {
            resultTypes: ['violations'],
        });

        return violations
            .filter(({ impact }) => ['serious', 'critical'].includes(impact))
            .flatMap(({ id, nodes }) =>
                nodes.map(({ html }) => `${id}: ${html}`),
            );
    });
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

test.beforeEach(({ page }) => page.addInitScript(axe.source));

for (const tourName of TOUR_NAMES) {
    test(`the ${tourName} screens are accessible in both themes`, async ({
        app,
    }) => {
        async function checkScreen({ screenName, colorScheme }) {
            const problems = [
                ...(await findSeriousViolations(app)),
                ...(await findSmallControls(app)),
            ];

            expect.soft(problems, `${screenName}, ${colorScheme}`).toEqual([]);
        }

        await runTour(app, { tourName, onScreen: checkScreen });
    });
}
