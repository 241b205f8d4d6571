import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { saveMemberSettings } from '../store/alerts';
import { useMe } from './useFamily';
import useLive from './useLive';
import useThunk from './useThunk';

/** Returns the member's settings document `name` merged over `defaults`, its feed, and `saveSettings(fields)`. */
export default function useMemberSettings(name, defaults) {
  const feed = useLive(queryMemberSettings(useMe().id, name));
  const { run } = useThunk(saveMemberSettings);
  return {
    feed,
    isLoaded: feed.status === 'live' || feed.status === 'cached',
    settings: { ...defaults, ...feed.doc },
    saveSettings: (fields) => run(name, fields),
  };
}
