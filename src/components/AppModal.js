import {Platform} from 'react-native';
import Modal from 'react-native-modal';

import {KeepVisibleContext} from '../hooks/useKeepVisible';
import {useTheme} from '../theme/ThemeProvider';

const ANIMATION_DURATION_MS = 180;

/** An edge-to-edge modal. `onHidden` is called once the next modal can be presented. */
export function AppModal({onHidden, ...modalProps}) {
  const {isMotionReduced} = useTheme();
  // The animation library reads a duration of 0 as "use the default".
  const durationMs = isMotionReduced ? 1 : ANIMATION_DURATION_MS;
  // `onModalHide` precedes UIKit's dismissal, during which iOS refuses to present another modal.
  const hiddenEventProps =
    Platform.OS === 'ios' ? {onDismiss: onHidden} : {onModalHide: onHidden};
  return (
    // A field in the modal must not scroll the screen behind it.
    <KeepVisibleContext value={null}>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        {...hiddenEventProps}
        {...modalProps}
      />
    </KeepVisibleContext>
  );
}
