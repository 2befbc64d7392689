import { StyleSheet, View } from 'react-native';
import { APP_NAME } from '../../lib/domain/brand';
import { useServices } from '../../lib/store/services-context';
import { AppMark } from '../design-system/app-mark';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';

export function AboutCard() {
    const { appVersion } = useServices();

    return (
        <Card style={styles.card}>
            <View style={styles.identity}>
                <AppMark size={44} />
                <View style={styles.name}>
                    <Text variant="heading">{APP_NAME}</Text>
                    <Text
                        variant="mono"
                        tone="muted"
                    >{`Version ${appVersion}`}</Text>
                </View>
            </View>
            <Text>
                Scenekeep only records. It gives no legal or insurance advice,
                assigns no fault and estimates no claims.
            </Text>
            <Text variant="small" tone="muted">
                Records stay on this phone until you share them or save a copy.
            </Text>
            <Text variant="small" tone="muted">
                Icons by Font Awesome (CC BY 4.0). Set in Geist, Hanken Grotesk
                and JetBrains Mono (SIL OFL 1.1).
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.md },
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    name: { flex: 1 },
});
