import {fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';

import {press, renderApp} from '../support/renderApp';

/** Shrinks the scroll view as the keyboard does, and returns the view that it then measures. */
function findScrollTarget() {
  const {measureLayout} = View.prototype;
  measureLayout.mockClear();
  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
    nativeEvent: {layout: {height: 200}},
  });
  return screen
    .UNSAFE_getAllByType(View)
    .find(view => measureLayout.mock.contexts.includes(view.instance));
}

test('of two fields with an error, the focused one stays above the keyboard', async () => {
  await renderApp();
  await press('Share');
  await press('Generate');

  fireEvent(screen.getByLabelText('Network name'), 'focus');

  expect(
    within(findScrollTarget()).getByText('Network name'),
  ).toBeOnTheScreen();
});
