import { StyleSheet, View } from 'react-native';
import { SETTINGS_LABELS } from '../../lib/domain/settings';
import { Button } from '../design-system/button';
import { ListCard } from '../design-system/card';
import { ListRow } from '../design-system/list-row';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useRecord } from '../navigation/record-scope';
import { DialerFailureNotice } from './dialer-failure-notice';
import {
    ADD_WITNESS_ROW,
    LOCATION_HINT,
    SHOW_DETAILS_LABEL,
} from './scene-labels';
import { CALL_LABEL } from './use-emergency-call';

function CallButton({ call }) {
    return (
        <View style={styles.call}>
            <Button
                label={CALL_LABEL}
                icon="phone"
                variant="danger"
                size="large"
                style={styles.callButton}
                onPress={call.startCall}
            />
            <Text variant="small" tone="muted" isCentered>
                {SETTINGS_LABELS.emergencyNumber}{' '}
                <Text variant="monoLarge">{call.dialer.emergencyNumber}</Text>
            </Text>
        </View>
    );
}

function CallRow({ call }) {
    return (
        <ListRow
            title={CALL_LABEL}
            subtitle={`${SETTINGS_LABELS.emergencyNumber} ${call.dialer.emergencyNumber}`}
            icon="phone"
            tone="danger"
            onPress={call.startCall}
        />
    );
}

/** Shows a check mark and `savedText` once the entry is in the record. */
function EntryRow({ savedText, ...rowProps }) {
    return savedText ? (
        <ListRow
            {...rowProps}
            icon="check"
            tone="success"
            subtitle={savedText}
            maxLineCount={3}
        />
    ) : (
        <ListRow {...rowProps} />
    );
}

/**
 * What a driver may need at the scene besides photos. `call` comes from
 * useEmergencyCall.
 */
export function SceneActions({ call, isCallProminent, onOpenScreen }) {
    const { locationText, otherDriver, witnesses } = useRecord();

    return (
        <View style={styles.actions}>
            {isCallProminent && <CallButton call={call} />}
            <DialerFailureNotice dialer={call.dialer} />
            <ListCard>
                {!isCallProminent && <CallRow call={call} />}
                <ListRow
                    title={SHOW_DETAILS_LABEL}
                    subtitle="In large type, for the other driver"
                    icon="license"
                    onPress={() => onOpenScreen('ShowDetails')}
                />
                <EntryRow
                    title="Get the other driver's number"
                    subtitle="No photo will show it"
                    icon="mobile"
                    savedText={otherDriver.phone}
                    onPress={() => onOpenScreen('DriverContactEditor')}
                />
                <EntryRow
                    {...ADD_WITNESS_ROW}
                    savedText={
                        witnesses.length > 0 && `${witnesses.length} added`
                    }
                    onPress={() => onOpenScreen('WitnessEditor')}
                />
                <EntryRow
                    title="Note where you are"
                    subtitle={LOCATION_HINT}
                    icon="location"
                    savedText={locationText}
                    onPress={() => onOpenScreen('LocationEditor')}
                />
            </ListCard>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.md },
    call: { gap: SPACING.sm },
    callButton: { minHeight: 72 },
});
