import { useWindowDimensions } from 'react-native';
import {
    SafeAreaFrameContext,
    SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { makeScrollViewsFocusable } from './focusable-scroll-views';

// preview.css has the same breakpoint.
const MIN_FRAMED_WIDTH = 760;

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// The page's ?phone= parameter selects one.
const PHONES = {
    small: {
        width: 360,
        height: 640,
        insets: { ...NO_INSETS, top: 24, bottom: 16 },
    },
    medium: {
        width: 390,
        height: 844,
        insets: { ...NO_INSETS, top: 47, bottom: 34 },
    },
    large: {
        width: 430,
        height: 932,
        insets: { ...NO_INSETS, top: 59, bottom: 34 },
    },
};

export function PhoneFrame({ children }) {
    const windowSize = useWindowDimensions();
    const phoneName = new URLSearchParams(location.search).get('phone');
    const { width, height, insets } =
        windowSize.width >= MIN_FRAMED_WIDTH
            ? (PHONES[phoneName] ?? PHONES.medium)
            : { ...windowSize, insets: NO_INSETS };

    return (
        <main
            ref={makeScrollViewsFocusable}
            style={{ width, height, '--top-inset': `${insets.top}px` }}
        >
            <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
                <SafeAreaInsetsContext value={insets}>
                    {children}
                </SafeAreaInsetsContext>
            </SafeAreaFrameContext>
        </main>
    );
}
