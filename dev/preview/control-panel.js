import { useAsyncAction } from '../../components/design-system/use-async-action';
import { relaunchApp, useControls, useFaults } from '../controls';
import { loadListLimits } from '../sample-data/list-limits-record';
import {
    loadLargestRecord,
    loadLongestText,
    loadManyRecords,
    loadSampleRecords,
} from '../sample-data/sample-records';
import { triggerShortcut } from '../stand-ins/shortcut';

function FaultCheckbox({ name, label }) {
    const isChecked = useFaults((faults) => faults[name]);

    function handleChange(event) {
        useFaults.setState({ [name]: event.target.checked });
        // On a phone, the user would now return from the system settings.
        document.dispatchEvent(new Event('visibilitychange'));
    }

    return (
        <label>
            <input
                type="checkbox"
                checked={isChecked}
                onChange={handleChange}
            />
            {label}
        </label>
    );
}

function CameraPhotosInput() {
    const photoCount = useControls(
        (controls) => controls.cameraPhotoUrls.length,
    );

    function handleChange({ target }) {
        useControls.setState({
            cameraPhotoUrls: [...target.files].map((file) =>
                URL.createObjectURL(file),
            ),
        });
        target.value = '';
    }

    return (
        <fieldset>
            <legend>Camera</legend>
            <input
                type="file"
                aria-label="Camera photos"
                accept="image/*"
                multiple
                onChange={handleChange}
            />
            <p>
                {photoCount > 0
                    ? `Files waiting for the shutter: ${photoCount}`
                    : 'The next shots return the chosen files in order.'}
            </p>
        </fieldset>
    );
}

function LoadButton({ label, loadRecords }) {
    const { runAction, isRunning, error } = useAsyncAction(async () => {
        await loadRecords();
        relaunchApp();
    });

    return (
        <>
            <button disabled={isRunning} onClick={runAction}>
                {label}
            </button>
            {error && <p role="alert">{error.message}</p>}
        </>
    );
}

export function ControlPanel() {
    return (
        <aside aria-label="Development controls">
            <strong>Development preview</strong>
            <p>
                The real app, with stand-ins for the phone. Reload the page to
                relaunch it.
            </p>
            <fieldset>
                <legend>Faults</legend>
                <FaultCheckbox name="isCameraDenied" label="Camera denied" />
                <FaultCheckbox name="isCameraBroken" label="Camera fails" />
                <FaultCheckbox name="isDiskFull" label="Disk full" />
                <FaultCheckbox name="isReportFailing" label="Report fails" />
            </fieldset>
            <CameraPhotosInput />
            <fieldset>
                <legend>App icon</legend>
                <button onClick={() => relaunchApp({ isShortcutLaunch: true })}>
                    Launch from shortcut
                </button>
                <button onClick={triggerShortcut}>
                    Shortcut while running
                </button>
            </fieldset>
            <fieldset>
                <legend>Data</legend>
                <LoadButton
                    label="Load sample records"
                    loadRecords={loadSampleRecords}
                />
                <LoadButton
                    label="Load longest text"
                    loadRecords={loadLongestText}
                />
                <LoadButton
                    label="Load list limits"
                    loadRecords={loadListLimits}
                />
                <LoadButton
                    label="Load 200 photos"
                    loadRecords={loadLargestRecord}
                />
                <LoadButton
                    label="Load 100 records"
                    loadRecords={loadManyRecords}
                />
            </fieldset>
        </aside>
    );
}
