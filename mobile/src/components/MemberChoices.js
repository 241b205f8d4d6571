import { useState } from 'react';
import { fold } from '@porchlight/core/text';
import { t } from '../i18n';
import ChoiceRow from './ChoiceRow';
import Field from './Field';
import { Down } from './Layout';
import MemberAvatar from './MemberAvatar';
import RowGroup from './RowGroup';
import Txt from './Txt';

const SEARCH_FROM = 10;
const ROWS_MAX = 30;

/** Picks among `members`; `value` lists the chosen ids. It stops at `max`, and with `single` a choice replaces the last. */
export default function MemberChoices({ label, members, value, onChange, single, max = Infinity }) {
  const [search, setSearch] = useState('');
  const found = members.filter(({ displayName }) => fold(displayName).includes(fold(search)));
  const shown = found.slice(0, ROWS_MAX);

  function toggle(id) {
    if (single) onChange([id]);
    else onChange(value.includes(id) ? value.filter((each) => each !== id) : [...value, id]);
  }

  return (
    <Down>
      {members.length >= SEARCH_FROM && (
        <Field icon="search" label={t('member.search')} value={search} onChangeText={setSearch} />
      )}
      {shown.length === 0 ? (
        <Txt kind="caption">{t('member.noneFound')}</Txt>
      ) : (
        <RowGroup label={label}>
          {shown.map(({ id, displayName }) => (
            <ChoiceRow
              key={id}
              role={single ? 'radio' : 'checkbox'}
              title={displayName}
              leading={<MemberAvatar memberId={id} size={34} />}
              checked={value.includes(id)}
              disabled={!value.includes(id) && value.length >= max}
              onPress={() => toggle(id)}
            />
          ))}
        </RowGroup>
      )}
      {found.length > shown.length && (
        <Txt kind="caption">{t('member.more', { count: found.length - shown.length })}</Txt>
      )}
    </Down>
  );
}
