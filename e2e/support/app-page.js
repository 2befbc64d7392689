import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import {
    DOUBLE_TAP_MS,
    DOUBLE_TAP_RADIUS,
} from '../../components/design-system/theme';

const CAPTURE_STEP_COUNT = 7;
const SECOND_CLICK_DELAY_MS = 300;

// With a margin, since a control in a sheet can move while the sheet opens.
const NEARBY_DISTANCE = DOUBLE_TAP_RADIUS + 25;

async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();

    return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the dev entry point as a user would, by accessible names. */
export class AppPage {
    #clicks = [];

    constructor(page) {
        this.page = page;
        this.phone = page.getByRole('main');
        this.panel = page.getByRole('complementary');
    }

    /** A string must equal the name; a regular expression can match a part. */
    getButton(name) {
        return this.phone.getByRole('button', { name, exact: true }).first();
    }

    getText(text) {
        return this.phone.getByText(text).filter({ visible: true }).first();
    }

    getThumbnails() {
        return this.phone.getByRole('button', { name: /^View photo/ });
    }

    async open(phoneName = 'medium') {
        await this.page.goto(`/?phone=${phoneName}`);
        await this.phone.getByRole('heading').first().waitFor();
    }

    /** Clicks `control` once that no longer counts as a double tap. */
    async press(control, options) {
        await control.click({ ...options, trial: true });

        const { x, y } = await getCenter(control);
        const nearbyClick = this.#clicks.findLast(
            (click) => Math.hypot(click.x - x, click.y - y) <= NEARBY_DISTANCE,
        );

        if (nearbyClick) {
            await setTimeout(
                Math.max(0, nearbyClick.time + DOUBLE_TAP_MS - Date.now()),
            );
        }

        await control.click(options);
        this.#clicks.push({ x, y, time: Date.now() });
    }

    /** Clicks twice at one position, whatever the first click opens there. */
    async pressTwice(name) {
        const button = this.getButton(name);

        await button.click({ trial: true });
        await setTimeout(DOUBLE_TAP_MS);

        const { x, y } = await getCenter(button);

        // Not awaited in turn, so that a slow render cannot extend the interval.
        await Promise.all([
            this.page.mouse.click(x, y),
            setTimeout(SECOND_CLICK_DELAY_MS).then(() =>
                this.page.mouse.click(x, y),
            ),
        ]);
        await setTimeout(DOUBLE_TAP_MS);
    }

    async pressButtons(...names) {
        for (const name of names) {
            await this.press(this.getButton(name));
        }
    }

    getOption(name) {
        return this.phone.getByRole('radio', { name, exact: true }).first();
    }

    async chooseOptions(...names) {
        for (const name of names) {
            await this.press(this.getOption(name));
        }
    }

    async checkBoxes(...names) {
        for (const name of names) {
            await this.press(
                this.phone.getByRole('checkbox', { name, exact: true }),
            );
        }
    }

    async dragSketchItem(name, { deltaX, deltaY }) {
        const item = this.getOption(name);

        await item.scrollIntoViewIfNeeded();

        const { x, y } = await getCenter(item);

        await this.page.mouse.move(x, y);
        await this.page.mouse.down();
        await this.page.mouse.move(x + deltaX, y + deltaY, { steps: 20 });
        await this.page.mouse.up();
    }

    scrollToSection(name) {
        return this.phone
            .getByRole('heading', { name, exact: true })
            .evaluate((heading) => heading.parentElement.scrollIntoView());
    }

    async swipeLeft(buttonName) {
        const { x, y } = await this.getButton(buttonName).boundingBox();

        await this.page.mouse.move(x + 250, y + 30);
        await this.page.mouse.down();
        await this.page.mouse.move(x + 100, y + 30, { steps: 10 });
        await this.page.mouse.up();
        await setTimeout(DOUBLE_TAP_MS);
    }

    async fillFields(valuesByLabel) {
        for (const [name, value] of Object.entries(valuesByLabel)) {
            await this.phone
                .getByRole('textbox', { name, exact: true })
                .fill(value);
        }
    }

    async saveForm(openingButtonName, valuesByLabel) {
        await this.pressButtons(openingButtonName);
        await this.fillFields(valuesByLabel);
        await this.pressButtons('Save');
        await this.getButton('Save').waitFor({ state: 'hidden' });
    }

    setFault(name, isOn = true) {
        return this.panel.getByRole('checkbox', { name }).setChecked(isOn);
    }

    async pressControl(name) {
        const button = this.panel.getByRole('button', { name });

        await button.click();
        await expect(button).toBeEnabled({ timeout: 300_000 });
    }

    openCamera(startButtonName = 'I had an accident') {
        return this.pressButtons(startButtonName, 'No', "Yes, I'm safe");
    }

    /** Ends on the Record detail of a record with no answers and no photos. */
    openEmptyRecord() {
        return this.pressButtons(
            'I had an accident',
            'Close',
            'Finish now',
            'Add details now',
        );
    }

    async takePhoto() {
        await this.pressButtons(/^(Take photo|Add another)$/);
        await this.getText('Saving photo').waitFor({ state: 'hidden' });
    }

    photographAllSteps() {
        return this.photographSteps(CAPTURE_STEP_COUNT);
    }

    async photographSteps(stepCount) {
        for (let index = 0; index < stepCount; index++) {
            await this.takePhoto();
            await this.pressButtons('Next');
        }
    }

    finishGuideEarly() {
        return this.pressButtons('Finish now', 'Finish now');
    }

    waitForPreview() {
        return this.phone.getByRole('img', { name: /^Page 2/ }).waitFor();
    }

    async chooseFiles(buttonName, files) {
        const [fileChooser] = await Promise.all([
            this.page.waitForEvent('filechooser'),
            this.pressButtons(buttonName),
        ]);

        await fileChooser.setFiles(files);
    }

    async downloadFile(buttonName) {
        const [download] = await Promise.all([
            this.page.waitForEvent('download', { timeout: 300_000 }),
            this.press(this.getButton(buttonName), { timeout: 300_000 }),
        ]);

        return {
            fileName: download.suggestedFilename(),
            bytes: await readFile(await download.path()),
        };
    }
}
