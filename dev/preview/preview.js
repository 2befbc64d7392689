import { useEffect, useState } from 'react';
import { App } from '../../app/app';
import { ServicesContext } from '../../lib/store/services-context';
import { useControls } from '../controls';
import { openFileStorage } from '../stand-ins/file-storage';
import { services } from '../stand-ins/services';
import { ControlPanel } from './control-panel';
import { PhoneFrame } from './phone-frame';

// For the browser console, the browser tests and the benchmark.
window.scenekeepServices = services;

function SystemRequest() {
    const request = useControls((controls) => controls.systemRequest);

    return (
        request && (
            <output key={request.id}>
                {request.label}: <code>{request.value}</code>
            </output>
        )
    );
}

export function Preview() {
    const launchCount = useControls((controls) => controls.launchCount);
    const [isStorageOpen, setIsStorageOpen] = useState(false);

    useEffect(() => {
        openFileStorage().then(async () => {
            // A phone has no such step. The benchmark lets the browser finish
            // it, and starts its launch timer afterwards.
            await window.waitUntilIdle?.();
            performance.mark('launch-start');
            setIsStorageOpen(true);
        });
    }, []);

    return (
        <div className="preview">
            <PhoneFrame>
                {isStorageOpen && <App key={launchCount} services={services} />}
            </PhoneFrame>
            <div className="sidebar">
                <ServicesContext value={services}>
                    {isStorageOpen && <ControlPanel />}
                </ServicesContext>
                <SystemRequest />
            </div>
        </div>
    );
}
