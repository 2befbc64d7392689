/** Format 1 named the copies of the profile and settings without a revision. */
function getCopyRevision(copyName) {
    return Number(copyName.match(/-(\d+)/)?.[1] ?? 0);
}

/** A copy's name gives its revision. An unread key's revision is unknown. */
function canBeNewer({ copyName }, value) {
    return !copyName || !value || getCopyRevision(copyName) > value.revision;
}

function getStatus(results, value) {
    const statuses = results.map(({ status }) => status);
    const failedReads = results.filter(
        ({ status }) => status === 'read_failed',
    );

    if (statuses.includes('newer_version')) {
        return 'newer_version';
    }

    if (failedReads.some((result) => canBeNewer(result, value))) {
        return 'read_failed';
    }

    return value === null && statuses.includes('damaged')
        ? 'damaged'
        : 'loaded';
}

/**
 * Combines the ReadResults of a key and its copies. Selects the highest
 * readable revision, and the first of equal ones.
 */
export function selectNewestResult(results) {
    let value = null;

    for (const { value: candidate } of results) {
        if (candidate && (!value || candidate.revision > value.revision)) {
            value = candidate;
        }
    }

    return { status: getStatus(results, value), value };
}
