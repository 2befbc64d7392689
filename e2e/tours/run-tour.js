import { ARCHIVE_TOURS } from './archive-tours';
import { EDGE_CASE_TOURS } from './edge-case-tours';
import { EDITOR_TOURS } from './editor-tours';
import { GUIDE_TOURS } from './guide-tours';
import { OPEN_COPY_TOURS } from './open-copy-tours';
import { PHOTO_TOURS } from './photo-tours';
import { READ_FAULT_TOURS } from './read-fault-tours';
import { RECORD_TOURS } from './record-tours';
import { REPORT_TOURS } from './report-tours';
import { SAVE_COPY_TOURS } from './save-copy-tours';
import { SETTINGS_TOURS } from './settings-tours';
import { WHAT_HAPPENED_TOURS } from './what-happened-tours';
import { WRITE_FAULT_TOURS } from './write-fault-tours';

// Longer than any transition or image decode.
const SETTLE_MS = 400;

// A tour calls inspectScreen(screenName, expectedText) on each state it reaches.
const TOURS = {
    ...GUIDE_TOURS,
    ...RECORD_TOURS,
    ...PHOTO_TOURS,
    ...EDITOR_TOURS,
    ...WHAT_HAPPENED_TOURS,
    ...REPORT_TOURS,
    ...ARCHIVE_TOURS,
    ...SAVE_COPY_TOURS,
    ...OPEN_COPY_TOURS,
    ...SETTINGS_TOURS,
    ...EDGE_CASE_TOURS,
    ...READ_FAULT_TOURS,
    ...WRITE_FAULT_TOURS,
};

export const TOUR_NAMES = Object.keys(TOURS);

/**
 * Calls `onScreen({ screenName, colorScheme })` for each state, in each scheme.
 * The active scheme is first, so a state needs one switch.
 */
export async function runTour(app, { tourName, phoneName, onScreen }) {
    let colorScheme = 'light';

    async function inspectScreen(stateName, expectedText = /./) {
        const screenName = `${tourName}-${stateName}`;

        await app.getText(expectedText).waitFor();
        await app.page.waitForTimeout(SETTLE_MS);
        await onScreen({ screenName, colorScheme });

        colorScheme = colorScheme === 'light' ? 'dark' : 'light';
        await app.page.emulateMedia({ colorScheme });
        await app.page.waitForTimeout(SETTLE_MS);
        await onScreen({ screenName, colorScheme });
    }

    await app.page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await app.open(phoneName);
    await TOURS[tourName](app, inspectScreen);
}
