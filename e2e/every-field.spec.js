import { expect } from '@playwright/test';
import { test } from './support/app-fixture';
import { FORMS, getDisplayedFields } from './support/every-field';
import { hasLabeledValue, readPdfPages } from './support/read-pdf';

// A form repeats some labels for each vehicle. The first one is my car's.

function getOption({ phone }, label, optionName) {
    return phone
        .getByRole('radiogroup', { name: label, exact: true })
        .first()
        .getByRole('radio', { name: optionName, exact: true });
}

function getControl({ phone }, role, name) {
    return phone.getByRole(role, { name, exact: true }).first();
}

async function saveForm(app, form) {
    const { buttonName, revealButtonName, checkboxes, choices, texts, dates } =
        form;

    await app.pressButtons(buttonName);

    if (revealButtonName) {
        await app.pressButtons(revealButtonName);
    }

    await app.checkBoxes(...Object.values({ ...checkboxes }));

    for (const [label, optionName] of Object.entries({ ...choices })) {
        await app.press(getOption(app, label, optionName));
    }

    for (const [label, value] of Object.entries({ ...texts })) {
        await getControl(app, 'textbox', label).fill(value);
    }

    for (const [label, [isoDate]] of Object.entries({ ...dates })) {
        await app.pressButtons(new RegExp(`^${label}:`));
        await app.phone.getByLabel(label, { exact: true }).fill(isoDate);
    }

    await app.pressButtons('Save');
    await app.getButton('Save').waitFor({ state: 'hidden' });
}

async function expectSectionValues(app, form) {
    const section = app.phone
        .getByRole('heading', { name: form.sectionTitle, exact: true })
        .locator('../..');

    if (form.revealButtonName) {
        await app.press(
            section.getByRole('button', { name: form.revealButtonName }),
        );
    }

    for (const [label, value] of getDisplayedFields(form)) {
        // A section of one field has its Edit button between the two.
        await expect(section).toContainText(
            new RegExp(`${label}(Edit)?${value}`),
        );
    }
}

async function expectEditorValues(app, form) {
    const { rowName, revealOptionName, checkboxes, choices, texts, dates } =
        form;

    await app.pressButtons(rowName);

    if (revealOptionName) {
        await app.chooseOptions(revealOptionName);
    }

    for (const name of Object.values({ ...checkboxes })) {
        await expect(getControl(app, 'checkbox', name)).toBeChecked();
    }

    for (const [label, value] of Object.entries({ ...texts })) {
        await expect(getControl(app, 'textbox', label)).toHaveValue(value);
    }

    for (const [label, optionName] of Object.entries({ ...choices })) {
        await expect(getOption(app, label, optionName)).toBeChecked();
    }

    for (const [label, [, text]] of Object.entries({ ...dates })) {
        await expect(app.getButton(`${label}: ${text}`)).toBeVisible();
    }

    await app.pressButtons('Back');
}

function findUnprintedFields(pages, { reportTexts = {}, ...form }) {
    return getDisplayedFields(form).filter(([label, value]) =>
        label in reportTexts
            ? !pages.some(({ text }) => text.includes(reportTexts[label]))
            : !hasLabeledValue(pages, label, value),
    );
}

// One test, because filling in the forms takes most of its time.
test('after a relaunch, Record detail and the PDF have every field under its own label', async ({
    app,
}) => {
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

    for (const form of FORMS) {
        await (form.rowName
            ? expectEditorValues(app, form)
            : expectSectionValues(app, form));
    }

    await app.pressButtons('Preview report');

    const pages = await readPdfPages((await app.downloadFile('Share')).bytes);

    expect(FORMS.flatMap((form) => findUnprintedFields(pages, form))).toEqual(
        [],
    );
});
