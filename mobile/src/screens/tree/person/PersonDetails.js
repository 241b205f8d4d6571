import { StyleSheet } from 'react-native';
import { wordLifeDate } from '@porchlight/core/lifeDate';
import { queryPerson } from '@porchlight/core/queries/tree';
import { getLinkedMemberIds } from '@porchlight/core/tree/access';
import { getProfile } from '@porchlight/core/tree/person';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Txt from '../../../components/Txt';
import { nameOf, useMembersById } from '../../../hooks/useFamily';
import useLive from '../../../hooks/useLive';
import { t } from '../../../i18n';

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

/** Birth, death and notes. Places and notes are only in the full document, so the summary shows until it loads. */
export default function PersonDetails({ person: summary }) {
  const membersById = useMembersById();
  const person = useLive(queryPerson(summary.id)).doc ?? summary;
  const { birthDate, birthPlace, deceased, deathDate, deathPlace, notes } = getProfile(person);
  const hasBirth = Boolean(birthDate || birthPlace);
  if (!hasBirth && !deceased && !notes) return null;

  const recorderNames = (person.deathEnteredBy ?? [])
    .map((memberId) => nameOf(membersById[memberId]))
    .join(', ');
  const attribution =
    getLinkedMemberIds(person).length > 0 &&
    recorderNames &&
    t('person.deathRecordedBy', { names: recorderNames });

  return (
    <RowGroup label={t('person.life')}>
      {hasBirth && (
        <Row
          icon="sunny"
          color="amber"
          title={t('person.born', { date: wordLifeDate(birthDate) }).trim()}
          detail={birthPlace}
        />
      )}
      {deceased && (
        <Row
          icon="flower"
          title={t('person.died', { date: wordLifeDate(deathDate) }).trim()}
          detail={joinLines(deathPlace, attribution)}
        />
      )}
      {notes !== '' && (
        <Txt selectable size={13} style={styles.notes}>
          {notes}
        </Txt>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notes: { padding: 15 },
});
