import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { t } from '../../i18n';

/** Lists what core/stories/prompt.js sends to the AI. */
export default function AiDisclosure() {
  return (
    <RowGroup label={t('story.disclosure.title')}>
      <Row
        icon="git-network"
        title={t('story.disclosure.profile')}
        detail={t('story.disclosure.profileText')}
      />
      <Row
        icon="create"
        color="pink"
        title={t('story.disclosure.draft')}
        detail={t('story.disclosure.draftText')}
      />
      <Row
        icon="lock-closed"
        color="positive"
        title={t('story.disclosure.excluded')}
        detail={t('story.disclosure.excludedText')}
      />
    </RowGroup>
  );
}
