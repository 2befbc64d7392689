import { act, fireEvent, screen } from '@testing-library/react-native';
import {
    fireGestureHandler,
    getByGestureTestId,
} from 'react-native-gesture-handler/src/jestUtils';
import { pressButtons, renderFirstCaptureStep } from '../../../test/render-app';

function pinchViewfinder(scale) {
    return act(async () =>
        fireGestureHandler(getByGestureTestId('pinch-zoom'), [
            { scale: 1 },
            { scale: 1 },
            { scale },
        ]),
    );
}

function getZoomScale() {
    return screen.getByTestId('viewfinder').props.zoomScale;
}

test.each([
    [2.5, 2.5],
    [0.5, 1],
    [40, 10],
])('a pinch by %d sets zoomScale to %d', async (scale, expectedScale) => {
    await renderFirstCaptureStep();

    await pinchViewfinder(scale);

    expect(getZoomScale()).toBe(expectedScale);
});

test('the next step resets the zoom', async () => {
    await renderFirstCaptureStep();
    await pinchViewfinder(3);

    await pressButtons('Skip');

    expect(getZoomScale()).toBe(1);
});

test.each([
    ['increment', 4.5],
    ['decrement', 2],
])(
    'the accessibility action %s changes zoomScale from 3 to %d',
    async (actionName, expectedScale) => {
        await renderFirstCaptureStep();
        await pinchViewfinder(3);

        fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
            nativeEvent: { actionName },
        });

        expect(getZoomScale()).toBe(expectedScale);
    },
);
