import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { isActive } from '@porchlight/core/permissions';
import FrostedCard from '../../../components/FrostedCard';
import { Across, Down } from '../../../components/Layout';
import Pill from '../../../components/Pill';
import Txt from '../../../components/Txt';
import { useMember } from '../../../hooks/useFamily';
import { t } from '../../../i18n';
import { tint, useColors } from '../../../theme';
import { formatLifespan, formatOwnKinship, formatPersonName } from '../../../utils/persons';
import PersonAvatar from '../PersonAvatar';

function describeKinship(treeState, person) {
  if (person.id === treeState.ownPersonId) return t('kinship.self');
  const term = formatOwnKinship(treeState, person.id);
  return term ? t('kinship.own', { term }) : t('kinship.unconnected');
}

function MemberPill({ member, name }) {
  if (!isActive(member)) return <Pill icon="person" color="supporting" text={t('member.former')} />;
  const text =
    member.displayName === name ? t('person.member') : t('person.memberAs', { name: member.displayName });
  return <Pill icon="checkmark-circle" color="positive" text={text} style={styles.pill} />;
}

export default function PersonSummary({ person, treeState }) {
  const { fill } = useColors();
  const member = useMember(person.memberId);
  const name = formatPersonName(person);
  const subtitle = [
    person.birthName && t('person.bornAs', { name: person.birthName }),
    formatLifespan(person),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <FrostedCard style={styles.card}>
      <LinearGradient colors={[tint(fill, 0.35), tint(fill, 0)]} style={styles.cover} />
      <PersonAvatar ring person={person} size={86} />
      <Down gap={2}>
        <Txt kind="title" center>
          {name}
        </Txt>
        {subtitle !== '' && (
          <Txt size={13} color="supporting" center>
            {subtitle}
          </Txt>
        )}
        <Txt kind="row" color="violet" center>
          {describeKinship(treeState, person)}
        </Txt>
      </Down>
      {member && (
        <Across>
          <MemberPill member={member} name={name} />
        </Across>
      )}
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, paddingVertical: 20 },
  cover: { position: 'absolute', top: 0, left: 0, right: 0, height: 180 },
  pill: { flexShrink: 1 },
});
