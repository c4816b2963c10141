import {CommonActions} from '@react-navigation/native';

import {useNavigateWithDraft} from '../../hooks/useWifiDraft';
import {ROUTES} from '../../navigation/routeNames';

/** Returns a function that validates `form` and shows its code without saving it. */
export function useGenerateCode(form) {
  const navigateWithDraft = useNavigateWithDraft();
  return () => {
    const network = form.submit();
    if (network) {
      navigateWithDraft(CommonActions.navigate(ROUTES.qrDisplay), network);
    }
  };
}
