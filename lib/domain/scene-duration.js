import { getElapsedSeconds } from './offsets';

const MAX_SCENE_DURATION_SECONDS = 60 * 60;

/** False when the timestamps are too far apart to assume one accident. */
export function isSameScene(firstTimestamp, secondTimestamp) {
    return (
        Math.abs(getElapsedSeconds(firstTimestamp, secondTimestamp)) <=
        MAX_SCENE_DURATION_SECONDS
    );
}
