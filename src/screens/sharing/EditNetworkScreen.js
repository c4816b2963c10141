import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components/Screen';
import {EditNetworkForm} from './EditNetworkForm';
import {useSavedNetwork} from './useSavedNetwork';

export function EditNetworkScreen({route}) {
  const {t} = useTranslation();
  const savedNetwork = useSavedNetwork(route.params.entryId);
  // The form stays mounted while its own save makes the hook read the new password.
  const [initialNetwork, setInitialNetwork] = useState(null);
  if (savedNetwork && !initialNetwork) {
    setInitialNetwork(savedNetwork);
  }

  return initialNetwork ? (
    <EditNetworkForm initialNetwork={initialNetwork} />
  ) : (
    <Screen title={t('sharing:edit.title')} />
  );
}
