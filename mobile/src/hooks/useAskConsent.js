import { setAskConsent } from '../store/ask';
import useMemberSettings from './useMemberSettings';
import useThunk from './useThunk';

const DEFAULT_SETTINGS = { hasConsented: false };

/** Returns whether the member allows their questions to be sent to the AI, and `saveTask.run(hasConsented)`. */
export default function useAskConsent() {
  const { feed, isLoaded, settings } = useMemberSettings('ask', DEFAULT_SETTINGS);
  return { feed, isLoaded, hasConsented: settings.hasConsented, saveTask: useThunk(setAskConsent) };
}
