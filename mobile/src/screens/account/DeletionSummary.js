import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMe } from '../../hooks/useFamily';
import useMembershipExit from '../../hooks/useMembershipExit';
import { t } from '../../i18n';
import { LastMemberNotice, PayerNotice } from './ExitNotices';
import Introduction from './Introduction';

export default function DeletionSummary() {
  const me = useMe();
  const { isLastMember } = useMembershipExit();
  return (
    <>
      <Introduction icon="trash" color="negative" title={t('deletion.heading')} text={t('deletion.text')} />
      <LastMemberNotice />
      {me ? (
        <PayerNotice text={t('deletion.payer')} />
      ) : (
        <Notice tone="info" icon="card" text={t('deletion.possiblePayer')} />
      )}
      <RowGroup label={t('deletion.removed')}>
        <Row
          icon="person"
          color="negative"
          title={t('deletion.profile')}
          detail={t('deletion.profileDetail')}
        />
        <Row
          icon="chatbubbles"
          color="negative"
          title={t('deletion.writing')}
          detail={t('deletion.writingDetail')}
        />
        <Row icon="images" color="negative" title={t('deletion.media')} detail={t('deletion.mediaDetail')} />
      </RowGroup>
      {!isLastMember && (
        <RowGroup label={t('deletion.retained')}>
          <Row
            icon="git-network"
            color="positive"
            title={t('deletion.tree')}
            detail={t('deletion.treeDetail')}
          />
          <Row
            icon="people"
            color="positive"
            title={t('deletion.others')}
            detail={t('deletion.othersDetail')}
          />
        </RowGroup>
      )}
    </>
  );
}
