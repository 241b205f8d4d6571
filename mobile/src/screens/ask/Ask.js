import FeedState from '../../components/FeedState';
import useAskConsent from '../../hooks/useAskConsent';
import { useEntitlements, useFamily } from '../../hooks/useFamily';
import AskConsent from './AskConsent';
import AskLayout from './AskLayout';
import Conversation from './Conversation';

export default function Ask() {
  const family = useFamily();
  const entitlements = useEntitlements();
  const consent = useAskConsent();

  if (!family || !consent.isLoaded) {
    return (
      <AskLayout>
        <FeedState feed={family ? consent.feed : { status: 'loading' }} />
      </AskLayout>
    );
  }
  if (entitlements.ai && !consent.hasConsented) return <AskConsent saveTask={consent.saveTask} />;
  return <Conversation entitlements={entitlements} />;
}
