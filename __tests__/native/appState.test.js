import {AppState} from 'react-native';

import {appState} from '../../src/native/appState';

test('getState returns the current state', () => {
  AppState.currentState = 'background';

  expect(appState.getState()).toBe('background');
});

test('subscribe listens for changes until its result is called', () => {
  const listener = jest.fn();
  const subscription = {remove: jest.fn()};
  AppState.addEventListener.mockReturnValueOnce(subscription);

  const unsubscribe = appState.subscribe(listener);
  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  expect(subscription.remove).toHaveBeenCalled();
});
