import { useState } from 'react';
import { StorageWriteError } from '../../lib/domain/errors';
import { Button } from '../design-system/button';
import { ProgressBar } from '../design-system/progress-bar';
import { Screen } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import {
    describeBuildProgress,
    REPORT_BUILD_TITLE,
    REPORT_TITLE,
} from './report-labels';
import { ReportPreview } from './report-preview';
import { useReportBuild } from './use-report-build';

function BuildProgress({ progress }) {
    return (
        <StateMessage
            icon="report"
            tone="accent"
            title={REPORT_BUILD_TITLE}
            message="Your photos are already saved."
        >
            <ProgressBar {...describeBuildProgress(progress)} />
        </StateMessage>
    );
}

function BuildFailure({ error, onRetry }) {
    const retryHint =
        error instanceof StorageWriteError
            ? 'Free some space, then try again.'
            : 'Keep the app open and try again.';

    return (
        <StateMessage
            icon="warning"
            tone="danger"
            title="Report could not be built"
            message={`Your photos and details are safe. ${retryHint}`}
        >
            <Button label="Retry" icon="retry" onPress={onRetry} />
        </StateMessage>
    );
}

function ReportBuild({ recordId, onRetry }) {
    const { status, progress, error } = useReportBuild(recordId);

    if (status === 'ready') {
        return <ReportPreview />;
    }

    return (
        <Screen>
            <ScreenHeader title={REPORT_TITLE} />
            {status === 'failed' ? (
                <BuildFailure error={error} onRetry={onRetry} />
            ) : (
                <BuildProgress progress={progress} />
            )}
        </Screen>
    );
}

export function ReportScreen() {
    const { id, revision } = useRecord();
    const [retryCount, setRetryCount] = useState(0);

    // A new key starts a new build, so a stale PDF is never shown.
    return (
        <ReportBuild
            key={`${revision}-${retryCount}`}
            recordId={id}
            onRetry={() => setRetryCount(retryCount + 1)}
        />
    );
}
