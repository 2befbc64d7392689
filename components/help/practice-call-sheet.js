import { Button } from '../design-system/button';
import { Sheet } from '../design-system/sheet';

/** A driver can be in a practice run by mistake, so this offers the dialer. */
export function PracticeCallSheet({ dialer, onClose }) {
    function handleOpenDialer() {
        onClose();
        dialer.openDialer();
    }

    return (
        <Sheet
            icon="practice"
            tone="info"
            title="This is a practice run"
            message={`After a real accident, this button opens your dialer with ${dialer.emergencyNumber}.`}
            onClose={onClose}
        >
            <Button label="Back to practice" onPress={onClose} />
            <Button
                label="Real emergency? Open dialer"
                icon="phone"
                variant="danger"
                onPress={handleOpenDialer}
            />
        </Sheet>
    );
}
