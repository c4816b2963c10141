import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Modal, StatusBar} from 'react-native';
import {PanGestureHandler, State} from 'react-native-gesture-handler';

import {
  openTile,
  pressStart,
  WATCH_AD_LABEL,
} from '../support/measurementSteps';
import {
  advanceTime,
  openTab,
  openTool,
  press,
  renderApp,
} from '../support/renderApp';
import {fillShareForm} from '../support/sharingSteps';

const NETWORK = {ssid: 'Home', password: 'abcd1234'};

test('no StatusBar is rendered, since it fails with a view controller based style', async () => {
  await renderApp();

  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});

describe('while UIKit is dismissing the limit sheet', () => {
  let dismissalSpy;

  beforeEach(() => {
    dismissalSpy = jest
      .spyOn(Modal.prototype, 'componentDidUpdate')
      .mockImplementation(() => {});
  });

  afterEach(() => dismissalSpy.mockRestore());

  async function chooseAd() {
    const {ads} = await openTile('Speed', {samples: ['fiveSpeedTestsToday']});
    const showRewardedAd = jest.spyOn(ads, 'showRewardedAd');
    await pressStart();
    const sheet = screen
      .UNSAFE_getAllByType(Modal)
      .find(modal => modal.props.visible);
    await press(WATCH_AD_LABEL);
    await advanceTime(100);
    return {sheet, showRewardedAd};
  }

  test('the ad is not presented', async () => {
    const {showRewardedAd} = await chooseAd();

    expect(showRewardedAd).not.toHaveBeenCalled();
  });

  test('the end of the dismissal presents the ad', async () => {
    const {sheet, showRewardedAd} = await chooseAd();

    await act(async () => {
      fireEvent(sheet, 'dismiss');
    });

    expect(showRewardedAd).toHaveBeenCalledTimes(1);
  });
});

describe('the edge swipe, with Reduce Motion on', () => {
  async function swipeBack() {
    const {enabled, onHandlerStateChange} = screen
      .UNSAFE_getAllByType(PanGestureHandler)
      .at(-1).props;
    expect(enabled).toBe(true);
    await act(async () => {
      onHandlerStateChange({nativeEvent: {state: State.ACTIVE}});
      onHandlerStateChange({
        nativeEvent: {state: State.END, translationX: 300, velocityX: 500},
      });
    });
    await advanceTime(100);
  }

  test('goes back one screen', async () => {
    await renderApp();
    await fillShareForm(NETWORK);
    await press(/^Generate/);

    await swipeBack();

    expect(screen.getByLabelText('Network name')).toBeOnTheScreen();
  });

  test('leaves the form editable after Keep editing', async () => {
    await renderApp();
    await fillShareForm(NETWORK);
    await swipeBack();
    await press('Keep editing');

    await press('Hide password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
  });
});

describe('the keyboard', () => {
  test('has a full stop for the broadcast address in every region', async () => {
    await renderApp();

    await openTool(/^Wake/);

    expect(screen.getByLabelText(/^Broadcast address/)).toHaveProp(
      'keyboardType',
      'numbers-and-punctuation',
    );
  });

  test.each([
    [180, 0],
    [390, 1],
  ])(
    'leaving a height of %i shows %i main actions',
    async (height, expectedCount) => {
      await renderApp();
      await press('Share');

      fireEvent(screen.getByRole('button', {name: 'Back'}), 'layout', {
        nativeEvent: {layout: {height}},
      });

      expect(screen.queryAllByRole('button', {name: /^Generate/})).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('VoiceOver', () => {
  test('finds the tabs in a tab bar', async () => {
    await renderApp();

    expect(
      screen
        .UNSAFE_getByProps({accessibilityRole: 'tabbar'})
        .findAllByProps({role: 'tab'}, {deep: false}),
    ).toHaveLength(4);
  });

  test('asks before its escape gesture discards input', async () => {
    await renderApp();
    await fillShareForm(NETWORK);

    fireEvent(screen.getByLabelText('Network name'), 'accessibilityEscape');
    await advanceTime(100);

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('announces a new password length', async () => {
    await renderApp();
    await openTool(/^Password Generator/);

    await press('Longer');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Length: 17',
    );
  });

  test('announces a new text size, but not the initial one', async () => {
    await renderApp();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await openTab('Settings');

    await press('Larger text');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['110%'],
    ]);
  });
});
