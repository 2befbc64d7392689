import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { MARK } from '../../lib/domain/brand';

export function AppMark({ size }) {
    return (
        <View aria-hidden>
            <Svg
                width={size}
                height={size}
                viewBox={`0 0 ${MARK.size} ${MARK.size}`}
            >
                <Rect
                    width={MARK.size}
                    height={MARK.size}
                    rx={MARK.cornerRadius}
                    fill={MARK.fill}
                />
                <Path
                    d={MARK.path}
                    fill="none"
                    stroke={MARK.stroke}
                    strokeWidth={MARK.strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    );
}
