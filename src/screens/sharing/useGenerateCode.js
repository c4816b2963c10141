import {useNavigation} from '@react-navigation/native';

import {useSetWifiDraft} from '../../hooks/useWifiDraft';
import {ROUTES} from '../../navigation/routeNames';

/** Returns a function that validates `form` and shows its code without saving it. */
export function useGenerateCode(form) {
  const navigation = useNavigation();
  const setDraft = useSetWifiDraft();
  return () => {
    const network = form.submit();
    if (network && navigation.isFocused()) {
      setDraft(network);
      navigation.navigate(ROUTES.qrDisplay);
    }
  };
}
