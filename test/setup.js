import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
    require('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList gets a fixed viewport and row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };

    return {
        ...jest.requireActual(
            '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
        ),
        measureParentSize: () => viewportLayout,
        measureFirstChildLayout: () => viewportLayout,
        measureItemLayout: () => ({ x: 0, y: 0, width: 64, height: 84 }),
    };
});
