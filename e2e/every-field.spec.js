import { expect } from '@playwright/test';
import { test } from './support/app-page';
import { FORMS, getDisplayedFields } from './support/every-field';
import { hasLabeledValue, readPdfPages } from './support/read-pdf';

function getOption({ phone }, label, optionName) {
    return phone
        .getByRole('radiogroup', { name: label, exact: true })
        .getByRole('radio', { name: optionName, exact: true });
}

async function saveForm(app, { buttonName, texts, choices, dates }) {
    await app.pressButtons(buttonName);

    for (const [label, optionName] of Object.entries({ ...choices })) {
        await app.press(getOption(app, label, optionName));
    }

    await app.fillFields({ ...texts });

    for (const [label, [isoDate]] of Object.entries({ ...dates })) {
        await app.pressButtons(new RegExp(`^${label}:`));
        await app.phone.getByLabel(label, { exact: true }).fill(isoDate);
    }

    await app.pressButtons('Save');
    await app.getButton('Save').waitFor({ state: 'hidden' });
}

async function expectSectionValues({ phone }, form) {
    const section = phone
        .getByRole('heading', { name: form.sectionTitle, exact: true })
        .locator('../..');

    for (const [label, value] of getDisplayedFields(form)) {
        // A section of one field has its Edit button between the two.
        await expect(section).toContainText(
            new RegExp(`${label}(Edit)?${value}`),
        );
    }
}

async function expectEditorValues(app, { rowName, texts, choices, dates }) {
    await app.pressButtons(rowName);

    for (const [name, value] of Object.entries({ ...texts })) {
        await expect(
            app.phone.getByRole('textbox', { name, exact: true }),
        ).toHaveValue(value);
    }

    for (const [label, optionName] of Object.entries({ ...choices })) {
        await expect(getOption(app, label, optionName)).toBeChecked();
    }

    for (const [label, [, text]] of Object.entries({ ...dates })) {
        await expect(app.getButton(`${label}: ${text}`)).toBeVisible();
    }

    await app.pressButtons('Back');
}

test.beforeEach(async ({ app }) => {
    await app.open();
    await app.openCamera();
    await app.takePhoto();
    await app.finishGuideEarly();
    await app.pressButtons('Add details now');

    for (const form of FORMS) {
        await saveForm(app, form);
    }

    await app.page.reload();
    await app.pressButtons(/1 photo/);
});

test('after a relaunch, Record detail has every field under its own label', async ({
    app,
}) => {
    for (const form of FORMS) {
        await (form.rowName
            ? expectEditorValues(app, form)
            : expectSectionValues(app, form));
    }
});

test('after a relaunch, the PDF has every field under its own label', async ({
    app,
}) => {
    await app.pressButtons('Preview report');

    const pages = await readPdfPages((await app.downloadFile('Share')).bytes);
    const mislabeledFields = FORMS.flatMap(getDisplayedFields).filter(
        ([label, value]) => !hasLabeledValue(pages, label, value),
    );

    expect(mislabeledFields).toEqual([]);
});
