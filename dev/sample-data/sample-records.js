import { MAX_PHOTOS_PER_RECORD } from '../../lib/domain/photos';
import {
    LONGEST_CAPTION,
    LONGEST_DETAILS,
    LONGEST_LIST_ITEMS,
    LONGEST_PROFILE,
    LONGEST_REASON,
} from './longest-details';
import { createRecordBuilder } from './record-builder';
import { SAMPLE_CIRCUMSTANCES } from './sample-circumstances';
import {
    SAMPLE_CAPTIONS,
    SAMPLE_DETAILS,
    SAMPLE_PROFILE,
    SAMPLE_WITNESS,
} from './sample-details';

function createItemIds(recordId) {
    return { recordId, id: crypto.randomUUID() };
}

export async function loadSampleRecords() {
    const { actions, addRecord } = await createRecordBuilder();

    await actions.saveProfile(SAMPLE_PROFILE);

    const incompleteRecord = await addRecord({
        ageHours: 3421.6,
        photoCount: 3,
    });
    const importedPhoto = await actions.importPhoto(incompleteRecord.id, {
        image: 'damage',
        fileDate: null,
    });

    await actions.saveListItem('photos', importedPhoto, {
        subject: 'my_damage',
        caption: 'From my passenger',
    });
    await addRecord({ ageHours: 123.2, photoCount: 7, isPractice: true });

    const { id } = await addRecord({
        ageHours: 26,
        photoCount: 7,
        captions: SAMPLE_CAPTIONS,
    });

    await actions.updateRecord(id, {
        ...SAMPLE_DETAILS,
        ...SAMPLE_CIRCUMSTANCES,
    });
    await actions.saveListItem('witnesses', createItemIds(id), SAMPLE_WITNESS);
}

export async function loadLargestRecord() {
    const { addRecord } = await createRecordBuilder();

    await addRecord({ ageHours: 5, photoCount: MAX_PHOTOS_PER_RECORD });
}

export async function loadLongestText() {
    const { actions, addRecord } = await createRecordBuilder();

    await actions.saveProfile(LONGEST_PROFILE);

    const { id, accidentAt, photos } = await addRecord({
        ageHours: 3,
        photoCount: 2,
        captions: { scene_wide: LONGEST_CAPTION },
    });
    const dayBefore = new Date(Date.parse(accidentAt) - 86_400_000);

    await actions.updateRecord(id, LONGEST_DETAILS);
    await actions.saveListItem('photos', photos[1], { isExcluded: true });
    await actions.editAccidentTime(id, {
        accidentAt: dayBefore.toISOString(),
        reason: LONGEST_REASON,
    });

    for (const [listName, fields] of Object.entries(LONGEST_LIST_ITEMS)) {
        await actions.saveListItem(listName, createItemIds(id), fields);
    }
}

/** The photos are small, so that 2,000 of them fit the browser's storage. */
export async function loadManyRecords() {
    const { addRecord } = await createRecordBuilder({ maxLongEdge: 320 });

    for (let ageDays = 300; ageDays > 200; ageDays--) {
        await addRecord({ ageHours: ageDays * 24, photoCount: 20 });
    }
}
