import * as fc from 'fast-check';
import { TYPED_TEXT_PATTERN } from '../../../test/durability/model';
import {
    runSequence,
    sequenceArbitrary,
} from '../../../test/durability/sequences';
import { listFilePaths, readDiskContents } from '../../../test/fakes/disk';
import { TRUNCATION_MARK } from '../../../test/fakes/disk-damage';
import { createFakeJpeg } from '../../../test/fakes/image-resizer';
import { isPdfCurrent } from '../../domain/record';
import { NAME_PREFIXES } from '../../storage/paths';

const SEED = 20270108;
const SEQUENCE_COUNT = 1000;
const TEST_TIMEOUT_MS = 300_000;

jest.setTimeout(TEST_TIMEOUT_MS);

function isDamagedEntry([name, text]) {
    return (
        name.includes(NAME_PREFIXES.damaged) || text.endsWith(TRUNCATION_MARK)
    );
}

/** Every name and value on the disk, except the damaged values that it keeps. */
function readIntactText(disk) {
    return Object.entries(readDiskContents(disk))
        .filter((entry) => !isDamagedEntry(entry))
        .join();
}

function expectShownPhotosIntact({ disk, model, state }) {
    for (const {
        id,
        recordId,
        filePath,
        image,
    } of model.shownPhotos.values()) {
        const { photos } = state.records[recordId];

        expect(photos.map((photo) => photo.id)).toContain(id);
        expect(
            createFakeJpeg(image.content).equals(disk.entries.get(filePath)),
        ).toBe(true);
    }
}

function expectTypedValuesKept({ model, state }) {
    for (const { expectedValues, selectValue } of model.fields.values()) {
        expect(expectedValues).toContain(selectValue(state));
    }
}

function expectNoObsoleteDraft({ state }) {
    const savedText = JSON.stringify(state.records);

    for (const { target, values } of Object.values(state.drafts)) {
        expect(savedText).not.toContain(values);
        expect(savedText).toContain(
            target.editorName === 'Witness' ? target.itemId : target.recordId,
        );
    }
}

function expectDeletionsComplete({ disk, model, state }) {
    const text = JSON.stringify([
        readIntactText(disk),
        listFilePaths(disk),
        state,
    ]);

    expect(model.deletedIds.filter((id) => text.includes(id))).toEqual([]);
}

function expectNoHiddenText({ disk, state }) {
    const storedTexts = readIntactText(disk).match(TYPED_TEXT_PATTERN);
    const shownTexts = JSON.stringify(state).match(TYPED_TEXT_PATTERN);

    expect(new Set(storedTexts)).toEqual(new Set(shownTexts));
}

function expectNoStalePdf({ disk, state }) {
    const pdfPaths = listFilePaths(disk).filter((path) =>
        path.endsWith('.pdf'),
    );
    const currentPaths = Object.values(state.records)
        .filter(isPdfCurrent)
        .map(({ pdfPath }) => pdfPath);

    expect(currentPaths).toEqual(expect.arrayContaining(pdfPaths));
}

function expectUntouchedRecordUnchanged({ state, untouchedRecord }) {
    expect(state.records[untouchedRecord.id]).toEqual(untouchedRecord);
}

// One test holds every invariant, since running the sequences is the cost.
test('storage matches what the user saw after random actions, faults and damage', async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async (launches) => {
        const outcome = await runSequence(launches);

        expectShownPhotosIntact(outcome);
        expectTypedValuesKept(outcome);
        expectNoObsoleteDraft(outcome);
        expectDeletionsComplete(outcome);
        expectNoHiddenText(outcome);
        expectNoStalePdf(outcome);
        expectUntouchedRecordUnchanged(outcome);
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
});
