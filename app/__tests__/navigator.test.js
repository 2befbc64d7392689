import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { pressButtons, renderApp } from '../../test/render-app';

test("iOS 26's full-screen back swipe is off", async () => {
    await renderApp();

    await pressButtons('All records');

    const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

    expect(props.fullScreenSwipeEnabled).toBe(false);
});
