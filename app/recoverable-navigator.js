import { useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import {
    getGuideRoutes,
    HOME_ROUTE,
    openGuide,
} from '../components/navigation/open-guide';
import { useServices } from '../lib/store/services-context';
import { ErrorBoundary } from './error-boundary';
import { Navigator } from './navigator';
import { RecoveryScreen } from './recovery-screen';
import { useShortcut } from './use-shortcut';

/** The navigator, or the recovery screen after a render error. */
export function RecoverableNavigator({ launchRoutes }) {
    const { reportError } = useServices();
    const navigationRef = useNavigationContainerRef();
    const [initialRoutes, setInitialRoutes] = useState(launchRoutes);
    const [hasFailed, setHasFailed] = useState(false);

    function handleError(error) {
        reportError(error);
        setHasFailed(true);
    }

    function restartNavigator(routes) {
        setInitialRoutes(routes);
        setHasFailed(false);
    }

    useShortcut((recordId) => {
        if (hasFailed) {
            restartNavigator(getGuideRoutes({ recordId }));
        } else {
            openGuide(navigationRef, recordId);
        }
    });

    if (hasFailed) {
        return (
            <RecoveryScreen onRestart={() => restartNavigator([HOME_ROUTE])} />
        );
    }

    return (
        <ErrorBoundary onError={handleError}>
            <Navigator ref={navigationRef} initialRoutes={initialRoutes} />
        </ErrorBoundary>
    );
}
