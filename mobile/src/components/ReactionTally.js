import { useState } from 'react';
import { groupReactions } from '@porchlight/core/wall';
import { nameOf, useMembersById } from '../hooks/useFamily';
import { t } from '../i18n';
import Chip from './Chip';
import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';
import Txt from './Txt';

function Givers({ groups, onClose }) {
  const members = useMembersById();
  return (
    <Sheet title={t('reaction.givers')} onClose={onClose}>
      <RowGroup>
        {groups.map(({ emoji, memberIds }) => (
          <Row
            key={emoji}
            leading={<Txt size={24}>{emoji}</Txt>}
            title={memberIds.map((id) => nameOf(members[id])).join(', ')}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The reactions given, from a map of member to emoji. A press shows who gave each. */
export default function ReactionTally({ reactions }) {
  const [open, setOpen] = useState(false);
  const groups = groupReactions(reactions);
  const count = groups.reduce((sum, { memberIds }) => sum + memberIds.length, 0);
  if (count === 0) return null;
  return (
    <>
      <Chip
        text={`${groups.map(({ emoji }) => emoji).join('')} ${count}`}
        label={t('reaction.count', { count })}
        onPress={() => setOpen(true)}
      />
      {open && <Givers groups={groups} onClose={() => setOpen(false)} />}
    </>
  );
}
