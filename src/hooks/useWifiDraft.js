import {useNavigation} from '@react-navigation/native';
import {createContext, useContext, useEffect, useRef, useState} from 'react';

const WifiDraftContext = createContext(null);

/** Carries an unsaved network to the next screen, since route params must not hold a password. */
export function WifiDraftProvider({children}) {
  const draftRef = useRef(null);
  return <WifiDraftContext value={draftRef}>{children}</WifiDraftContext>;
}

/** Returns `navigateWithDraft(action, draft)`. `action` must open a screen that calls `useWifiDraft`. */
export function useNavigateWithDraft() {
  const navigation = useNavigation();
  const draftRef = useContext(WifiDraftContext);
  return (action, draft) => {
    // A second tap opens no screen, so its draft would reach a later form.
    if (navigation.isFocused()) {
      draftRef.current = draft;
      navigation.dispatch(action);
    }
  };
}

/** Returns the draft that this screen was opened with, or `null`. It lives only as long as the screen. */
export function useWifiDraft() {
  const draftRef = useContext(WifiDraftContext);
  const [draft] = useState(draftRef.current);

  useEffect(() => {
    draftRef.current = null;
  }, [draftRef]);

  return draft;
}
