import {useEffect, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';

import {createOutcomeSwitch} from './outcomeSwitch';

const CODE_TEXTS = {
  wifiCode: 'WIFI:S:Corner Café;T:SAE;P:flat-white-0730;H:false;;',
  shortPasswordCode: 'WIFI:S:Corner Café;P:latte;;',
  enterpriseCode: 'WIFI:T:WPA2-EAP;S:Campus;I:student;P:example-only;;',
  linkCode: 'https://example.com/menu',
};

/** The outcome selects the code that the camera reports. */
export function createFakeCamera() {
  const outcomeSwitch = createOutcomeSwitch([
    'noCode',
    ...Object.keys(CODE_TEXTS),
    'failure',
  ]);

  function CameraView({isActive, isTorchOn, onCodeScanned, onError, style}) {
    const outcome = useSyncExternalStore(
      outcomeSwitch.subscribeToOutcome,
      outcomeSwitch.getOutcome,
    );

    useEffect(() => {
      if (outcome === 'failure') {
        onError(new Error('Simulated camera failure'));
      } else if (isActive && outcome in CODE_TEXTS) {
        outcomeSwitch.setOutcome('noCode');
        onCodeScanned(CODE_TEXTS[outcome]);
      }
    }, [isActive, onCodeScanned, onError, outcome]);

    return (
      <View
        testID={isTorchOn ? 'camera-with-torch' : 'camera'}
        style={[style, isTorchOn && styles.torchOn]}
      />
    );
  }

  return Object.assign(CameraView, outcomeSwitch);
}

const styles = StyleSheet.create({
  torchOn: {backgroundColor: '#5C534E'},
});
