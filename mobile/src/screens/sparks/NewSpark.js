import { useGoBack } from '../../components/Header';
import Screen from '../../components/Screen';
import Withheld from '../../components/Withheld';
import { useCan } from '../../hooks/useFamily';
import useSparkDraft from '../../hooks/useSparkDraft';
import { t } from '../../i18n';
import SparkCamera from './SparkCamera';
import SparkReview from './SparkReview';

export default function NewSpark() {
  const goBack = useGoBack();
  const canPost = useCan('post');
  const { draft, isPublished, change, attach, publish, discardVideo } = useSparkDraft();

  async function handlePublish() {
    if (await publish.run()) goBack();
  }

  // Publishing empties the draft, which must not restart the camera while the screen closes.
  if (isPublished) return <Screen title={t('sparks.new')} />;
  if (!canPost) {
    return (
      <Screen title={t('sparks.new')}>
        <Withheld permission="post" />
      </Screen>
    );
  }
  if (!draft.video) return <SparkCamera attach={attach} />;
  return (
    <SparkReview
      draft={draft}
      publish={publish}
      onChange={change}
      onPublish={handlePublish}
      onRetake={discardVideo}
    />
  );
}
