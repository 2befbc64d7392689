import { useState } from 'react';
import { isCapturing } from '../../lib/domain/record';
import { isSameScene } from '../../lib/domain/scene-duration';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { useRecord } from '../navigation/record-scope';
import { PracticeCallSheet } from './practice-call-sheet';
import { useDialer } from './use-dialer';

export const CALL_LABEL = 'Call emergency services';

/** A record's call button. The caller shows `practiceSheet` while it is set. */
export function useEmergencyCall() {
    const { clock } = useServices();
    const { answerSafetyCheck } = useActions();
    const record = useRecord();
    const dialer = useDialer();
    const [isPracticeSheetOpen, setIsPracticeSheetOpen] = useState(false);

    function startCall() {
        // A call from an old record's camera is unrelated to its accident.
        if (
            isCapturing(record) ||
            isSameScene(record.createdAt, clock.getTimestamp())
        ) {
            answerSafetyCheck(record.id, { callTapped: true });
        }

        if (record.isPractice) {
            setIsPracticeSheetOpen(true);
        } else {
            dialer.openDialer();
        }
    }

    const practiceSheet = isPracticeSheetOpen && (
        <PracticeCallSheet
            dialer={dialer}
            onClose={() => setIsPracticeSheetOpen(false)}
        />
    );

    return { dialer, practiceSheet, startCall };
}
