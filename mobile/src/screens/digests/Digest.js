import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { useDigest } from '../../hooks/useDigests';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import { t } from '../../i18n';
import DigestSection from './DigestSection';
import DigestSummary from './DigestSummary';

export default function Digest({ route }) {
  const { digestId } = route.params;
  const feed = useDigest(digestId);
  const digest = feed.doc;
  useMarkAlertsRead(`/digests/${digestId}`);

  return (
    <Screen title={t('digest.title')}>
      {digest ? (
        <>
          <DigestSummary digest={digest} />
          {digest.aiWritten && <Txt kind="caption">{t('digest.aiDisclaimer')}</Txt>}
          {digest.sections.map((section) => (
            <DigestSection key={section.kind} section={section} />
          ))}
        </>
      ) : (
        <FeedState feed={feed} />
      )}
    </Screen>
  );
}
