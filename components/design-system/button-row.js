import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

/** Buttons side by side, stacked when their labels exceed the width. */
export function ButtonRow({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (button) => (
                <View style={styles.cell}>{button}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    cell: { flexGrow: 1, minWidth: 140 },
});
