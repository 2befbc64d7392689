import { fireEvent, render } from '@testing-library/react-native';
import { useState } from 'react';
import { advanceTimers, getButton } from '../../../test/render-app';
import { tapButtons, tapControl } from '../../../test/taps';
import { Button } from '../button';
import { TapGuardScope } from '../tap-guard';

/** Returns the press handler of the button "Second". */
function renderButtons({ isFirstLocked } = {}) {
    const handlePress = jest.fn();

    render(
        <TapGuardScope>
            <Button label="First" isLocked={isFirstLocked} onPress={() => {}} />
            <Button label="Second" onPress={handlePress} />
        </TapGuardScope>,
    );

    return handlePress;
}

test.each([
    [150, 0],
    [500, 0],
    [501, 1],
])(
    'a tap on another control after %d ms causes %d presses',
    async (intervalMs, expectedCount) => {
        const handlePress = renderButtons();

        await tapButtons(['First', 'Second'], intervalMs);

        expect(handlePress).toHaveBeenCalledTimes(expectedCount);
    },
);

/** "First" has the `effect` 'none', 'mount' ("Second") or 'unmount' (itself). */
function ChangingButtons({ effect, onSecondPress }) {
    const [isPressed, setIsPressed] = useState(false);

    return (
        <TapGuardScope>
            {(effect !== 'unmount' || !isPressed) && (
                <Button label="First" onPress={() => setIsPressed(true)} />
            )}
            {(effect !== 'mount' || isPressed) && (
                <Button label="Second" onPress={onSecondPress} />
            )}
        </TapGuardScope>
    );
}

describe.each([
    ['that the first tap mounted', 'mount', 40],
    ['under one that the first tap unmounted', 'unmount', 40],
    ['that was already beside the first', 'none', 16],
])('a tap on a control %s', (_, effect, radius) => {
    test.each([
        [radius, 0],
        [radius + 1, 1],
    ])('%d pt away causes %d presses', async (pageY, expectedCount) => {
        const handlePress = jest.fn();
        render(<ChangingButtons effect={effect} onSecondPress={handlePress} />);

        await tapControl(getButton('First'));
        await tapControl(getButton('Second'), { pageY });

        expect(handlePress).toHaveBeenCalledTimes(expectedCount);
    });
});

test('repeated taps on one control are not ignored', async () => {
    const handlePress = renderButtons();

    await tapButtons(['Second', 'Second'], 100);

    expect(handlePress).toHaveBeenCalledTimes(2);
});

test('a third tap within the interval is ignored too', async () => {
    const handlePress = renderButtons();

    await tapButtons(['First', 'Second', 'Second'], 150);

    expect(handlePress).not.toHaveBeenCalled();
});

test('an ignored tap does not extend the interval', async () => {
    const handlePress = renderButtons();

    await tapButtons(['First', 'Second', 'Second'], 300);

    expect(handlePress).toHaveBeenCalledTimes(1);
});

test('a tap on a locked control counts as a first tap', async () => {
    const handlePress = renderButtons({ isFirstLocked: true });

    await tapButtons(['First', 'Second']);

    expect(handlePress).not.toHaveBeenCalled();
});

test('the interval starts again when the first touch ends', async () => {
    const handlePress = renderButtons();

    await tapButtons(['First'], 400);
    fireEvent(getButton('First'), 'touchEnd', {
        nativeEvent: { pageX: 0, pageY: 0, timestamp: Date.now() },
    });
    await advanceTimers(400);
    await tapButtons(['Second']);

    expect(handlePress).not.toHaveBeenCalled();
});

test('a press without a touch, as from TalkBack, is not ignored', async () => {
    const handlePress = renderButtons();

    await tapButtons(['First', 'Second'], 100);
    fireEvent.press(getButton('Second'));

    expect(handlePress).toHaveBeenCalledTimes(1);
});
