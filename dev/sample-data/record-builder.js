import { EXTRA_STEP, GUIDE_STEPS } from '../../lib/domain/capture-steps';
import { createAppStore } from '../../lib/store/create-app-store';
import { encodeJpeg } from '../stand-ins/image-resizer';
import { services } from '../stand-ins/services';
import { fetchPhoto, SAMPLE_PHOTO_URLS } from './sample-photo-urls';

const MILLISECONDS_PER_HOUR = 3_600_000;
const PHOTO_INTERVAL_MS = 38_000;

/** An ImageResizer whose source is a step, and which encodes each step once. */
function createSampleResizer(maxLongEdge) {
    const imagesByStep = {};

    async function saveJpeg({ source: step, outputPath, quality }) {
        imagesByStep[step] ??= await encodeJpeg(
            await fetchPhoto(SAMPLE_PHOTO_URLS[step]),
            { maxLongEdge, quality },
        );
        await services.fileStorage.writeBytes(
            outputPath,
            imagesByStep[step].jpeg,
        );

        return imagesByStep[step];
    }

    return { saveJpeg };
}

/** Creates records through the app's own actions, on a clock set in the past. */
export async function createRecordBuilder({ maxLongEdge = 2560 } = {}) {
    let currentTime = Date.now();
    const store = createAppStore({
        ...services,
        clock: {
            ...services.clock,
            getTimestamp: () => new Date(currentTime).toISOString(),
        },
        imageResizer: createSampleResizer(maxLongEdge),
    });
    const { actions } = store.getState();

    async function addRecord({
        ageHours,
        photoCount,
        isPractice = false,
        captions = {},
    }) {
        currentTime = Date.now() - ageHours * MILLISECONDS_PER_HOUR;

        const recordId = actions.startRecord({ isPractice });

        actions.answerSafetyCheck(recordId, { injured: 'no', safePlace: true });
        await actions.flushWrites();
        actions.finishGuide(recordId);

        for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
            currentTime += PHOTO_INTERVAL_MS;

            const step = GUIDE_STEPS[photoNumber] ?? EXTRA_STEP;
            const capturedAt = new Date(currentTime).toISOString();
            const photo = await actions.addPhoto(recordId, {
                image: step,
                step,
                capturedAt,
            });

            if (captions[step]) {
                await actions.saveListItem('photos', photo, {
                    caption: captions[step],
                });
            }
        }

        return store.getState().records[recordId];
    }

    await actions.loadLaunchState();
    await actions.loadRemainingState();

    return { actions, addRecord };
}
