import { useState } from 'react';
import { Button } from '../design-system/button';
import { ProgressBar } from '../design-system/progress-bar';
import { Screen } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import { ReportPreview } from './report-preview';
import { useReportBuild } from './use-report-build';

function BuildProgress({ progress }) {
    return (
        <StateMessage
            icon="report"
            tone="accent"
            title="Building your report"
            message="Your photos are already saved."
        >
            {progress ? (
                <ProgressBar
                    label={`Photo page ${progress.completedCount} of ${progress.totalCount}`}
                    {...progress}
                />
            ) : (
                <ProgressBar
                    label="Laying out the pages"
                    completedCount={0}
                    totalCount={1}
                />
            )}
        </StateMessage>
    );
}

function BuildFailure({ onRetry }) {
    return (
        <StateMessage
            icon="warning"
            tone="danger"
            title="Report could not be built"
            message="Your photos and details are safe. Check that the phone has free space, then try again."
        >
            <Button label="Retry" icon="retry" onPress={onRetry} />
        </StateMessage>
    );
}

function ReportBuild({ recordId, onRetry }) {
    const { status, progress } = useReportBuild(recordId);

    if (status === 'ready') {
        return <ReportPreview />;
    }

    return (
        <Screen>
            <ScreenHeader title="Report" />
            {status === 'failed' ? (
                <BuildFailure onRetry={onRetry} />
            ) : (
                <BuildProgress progress={progress} />
            )}
        </Screen>
    );
}

export function ReportScreen() {
    const { id, revision } = useRecord();
    const [retryCount, setRetryCount] = useState(0);

    // A new key starts a new build, so a stale PDF is never on offer.
    return (
        <ReportBuild
            key={`${revision}-${retryCount}`}
            recordId={id}
            onRetry={() => setRetryCount(retryCount + 1)}
        />
    );
}
