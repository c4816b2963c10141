import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {useWifiDraft} from '../../hooks/useWifiDraft';
import {CodeView} from './CodeView';
import {SaveNetworkButton} from './SaveNetworkButton';
import {showSavedCode} from './showSavedCode';

export function UnsavedCode() {
  const navigation = useNavigation();
  const draft = useWifiDraft();
  const [colorPreset, setColorPreset] = useState(null);
  const network = {...draft, colorPreset};

  return (
    <CodeView
      network={network}
      onChangeColorPreset={setColorPreset}
      saveButton={
        <SaveNetworkButton
          getNetwork={() => network}
          onSaved={entryId => showSavedCode(navigation, entryId)}
        />
      }
    />
  );
}
