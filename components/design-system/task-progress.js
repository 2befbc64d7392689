import { useServices } from '../../lib/store/services-context';
import { ProgressBar } from './progress-bar';

/** A progress bar that keeps the display on. `totalCount` can be 0. */
export function TaskProgress({ label, completedCount, totalCount }) {
    const { KeepAwake } = useServices();

    return (
        <>
            <KeepAwake />
            <ProgressBar
                label={label}
                completedCount={completedCount}
                totalCount={Math.max(totalCount, 1)}
            />
        </>
    );
}
