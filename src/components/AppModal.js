import {Platform} from 'react-native';
import Modal from 'react-native-modal';

import {KeepVisibleContext} from '../hooks/useKeepVisible';

/** An edge-to-edge modal. `onHidden` is called once the next modal can be presented. */
export function AppModal({onHidden, ...modalProps}) {
  // `onModalHide` precedes UIKit's dismissal, during which iOS refuses to present another modal.
  const hiddenEventProps =
    Platform.OS === 'ios' ? {onDismiss: onHidden} : {onModalHide: onHidden};
  return (
    // A field in the modal must not scroll the screen behind it.
    <KeepVisibleContext value={null}>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        {...hiddenEventProps}
        {...modalProps}
      />
    </KeepVisibleContext>
  );
}
