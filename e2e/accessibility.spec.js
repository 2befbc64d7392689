import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../components/design-system/theme';
import { test } from './support/app-page';
import { runTour, TOUR_NAMES } from './tours/run-tour';

const CONTROL_SELECTOR =
    'button, input, textarea, [role=switch], [role=radio], [role=checkbox]';

const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

async function findSeriousViolations(axeBuilder) {
    const { violations } = await axeBuilder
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

async function findAllProblems(app) {
    return [
        ...(await findSeriousViolations(new AxeBuilder({ page: app.page }))),
        ...(await findSmallControls(app)),
    ];
}

function findColorProblems({ page }) {
    return findSeriousViolations(
        new AxeBuilder({ page }).withRules(COLOR_RULE_IDS),
    );
}

for (const tourName of TOUR_NAMES) {
    test(`the ${tourName} screens are accessible in both themes`, async ({
        app,
    }) => {
        async function checkScreen({ screenName, colorScheme, isFirstScheme }) {
            // The themes differ only in their colors.
            const problems = isFirstScheme
                ? await findAllProblems(app)
                : await findColorProblems(app);

            expect.soft(problems, `${screenName}, ${colorScheme}`).toEqual([]);
        }

        await runTour(app, { tourName, onScreen: checkScreen });
    });
}
