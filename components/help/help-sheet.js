import { Button } from '../design-system/button';
import { Sheet } from '../design-system/sheet';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { SceneActions } from './scene-actions';
import { useEmergencyCall } from './use-emergency-call';

export function HelpSheet({ onClose }) {
    const call = useEmergencyCall();
    const openScreen = useOpenRecordScreen();

    function handleOpenScreen(routeName) {
        onClose();
        openScreen(routeName);
    }

    if (call.practiceSheet) {
        return call.practiceSheet;
    }

    return (
        <Sheet title="What do you need?" onClose={onClose}>
            <SceneActions
                call={call}
                isCallProminent
                onOpenScreen={handleOpenScreen}
            />
            <Button
                label="Back to photos"
                variant="secondary"
                size="large"
                onPress={onClose}
            />
        </Sheet>
    );
}
