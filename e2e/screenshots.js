import { test } from './support/app-fixture';
import { enlargeText } from './support/large-text';
import { runTour, TOUR_NAMES } from './tours/run-tour';

const VARIANTS = [
    { directory: '390x844', phoneName: 'medium' },
    { directory: '360x640', phoneName: 'small' },
    { directory: '430x932', phoneName: 'large' },
    { directory: 'large-text', phoneName: 'small', hasLargeText: true },
];

for (const { directory, phoneName, hasLargeText } of VARIANTS) {
    for (const tourName of TOUR_NAMES) {
        test(`${directory} ${tourName}`, async ({ app }) => {
            async function saveScreenshot({ screenName, colorScheme }) {
                if (hasLargeText) {
                    await enlargeText(app);
                }

                await app.phone.screenshot({
                    path: `output/screenshots/${directory}/${colorScheme}/${screenName}.png`,
                });
            }

            await runTour(app, {
                tourName,
                phoneName,
                onScreen: saveScreenshot,
            });
        });
    }
}
