// The other acceptance checks are in app/__tests__/acceptance.test.js.
import { expect } from '@playwright/test';
import { test } from './support/app-fixture';
import { findTextItem, readPdfPages } from './support/read-pdf';

async function sharePdf(app) {
    await app.pressButtons('Preview report');

    return readPdfPages((await app.downloadFile('Share')).bytes);
}

test.beforeEach(({ app }) => app.open());

// The app fixture blocks, and fails on, any request that leaves loopback.
test('check 6: the whole job, from Home to a shared PDF, works offline', async ({
    app,
}) => {
    await app.openCamera();
    await app.photographAllSteps();
    await app.pressButtons('Add details now');
    await app.saveForm(/^Add the other driver Name/, { Name: 'Jordan Reyes' });
    await app.saveForm(/^Add the other vehicle/, { Plate: '7trw-204' });

    const pages = await sharePdf(app);

    await expect(
        app.phone.getByRole('img', { name: 'Page 7 of 7' }),
    ).toBeAttached();
    expect(pages.map(({ images }) => images.length)).toEqual([
        1, 0, 0, 2, 2, 2, 1,
    ]);
    expect(pages[0].text).toContain('Complete 7');
    expect(pages[1].text).toMatch(/Jordan Reyes.*7TRW-204/);
});

test("check 7: the profile's plate appears in the my-vehicle column", async ({
    app,
}) => {
    await app.saveForm('My vehicle and policy', { Plate: 'KX-481' });
    await app.openEmptyRecord();

    const [, detailsPage] = await sharePdf(app);

    expect(findTextItem(detailsPage, 'KX-481').left).toBeCloseTo(
        findTextItem(detailsPage, 'My details').left,
    );
});

test('check 11: five photos give a cover, details, a timeline and three photo pages', async ({
    app,
}) => {
    const captions = ['North', 'East', 'South', 'West', 'Above'];

    await app.openCamera();

    for (let index = 0; index < captions.length; index++) {
        await app.takePhoto();
    }

    await app.finishGuideEarly();
    await app.pressButtons('Add details now');

    for (const caption of captions) {
        await app.saveForm(/Add a caption/, { Caption: caption });
    }

    const [cover, details, timeline, ...photoPages] = await sharePdf(app);
    const captionAfterTime =
        /(?<=after accident \d+ \w+ \d+, \d\d:\d\d:\d\d )\w+/g;

    expect(cover.text).toContain('Factual record only; no assessment of fault');
    expect(details.text).toContain('My details Other driver and vehicle');
    expect(timeline.text.match(/after accident/g)).toHaveLength(5);
    expect(photoPages.map(({ images }) => images.length)).toEqual([2, 2, 1]);
    expect(
        photoPages.flatMap(({ text }) => text.match(captionAfterTime)),
    ).toEqual(captions);
});
