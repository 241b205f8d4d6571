import { queryBlocksByMember } from '@porchlight/core/queries/blocks';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import MemberAvatar from '../../components/MemberAvatar';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useLive from '../../hooks/useLive';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setMemberBlocked } from '../../store/help';

function BlockedMemberRow({ memberId }) {
  const name = nameOf(useMember(memberId));
  const unblockTask = useThunk(() => setMemberBlocked(memberId, false));
  const unblockButton = (
    <Button
      small
      look="outline"
      title={t('block.unblock')}
      label={t('block.unblockMember', { name })}
      onPress={unblockTask.run}
    />
  );
  return (
    <Row leading={<MemberAvatar memberId={memberId} size={34} />} title={name} trailing={unblockButton} />
  );
}

export default function BlockedMembers({ navigation }) {
  const blocks = useLive(queryBlocksByMember(useMe().id));
  const membersAction = { title: t('block.openMembers'), onPress: () => navigation.navigate('Members') };
  return (
    <Screen title={t('block.listTitle')}>
      {blocks.docs.length === 0 ? (
        <FeedState feed={blocks}>
          <EmptyState icon="ban" title={t('block.none')} text={t('block.noneText')} action={membersAction} />
        </FeedState>
      ) : (
        <>
          <Txt color="supporting">{t('block.effect')}</Txt>
          <RowGroup>
            {blocks.docs.map((block) => (
              <BlockedMemberRow key={block.id} memberId={block.id} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
