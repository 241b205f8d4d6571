import { useState } from 'react';
import { View } from 'react-native';
import { groupInviteesByAnswer } from '@porchlight/core/plan/events';
import MemberAvatar from '../../components/MemberAvatar';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';

const COLLAPSED_ROW_COUNT = 8;

function AnswerGroup({ answer, members, creatorId }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMembers = isExpanded ? members : members.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = members.length - visibleMembers.length;
  const label = t(`rsvp.group.${answer}`, { count: members.length });
  return (
    <View role="group" aria-label={label}>
      <RowGroup label={label}>
        {visibleMembers.map(({ id, displayName }) => (
          <Row
            key={id}
            title={displayName}
            leading={<MemberAvatar memberId={id} size={34} />}
            trailing={id === creatorId && <Pill text={t('event.hostLabel')} />}
          />
        ))}
        {hiddenCount > 0 && (
          <Row
            icon="chevron-down"
            title={t('rsvp.showMore', { count: hiddenCount })}
            trailing={null}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </View>
  );
}

export default function InviteeList({ event }) {
  const groups = groupInviteesByAnswer(event, useMembers());
  return Object.entries(groups)
    .filter(([, members]) => members.length > 0)
    .map(([answer, members]) => (
      <AnswerGroup key={answer} answer={answer} members={members} creatorId={event.creatorId} />
    ));
}
