import { StyleSheet } from 'react-native';
import FrostedCard from '../../components/FrostedCard';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useFamily, useMembers } from '../../hooks/useFamily';
import { t } from '../../i18n';

/** Shows the family's name and member count above `children`. */
export default function FamilyCard({ children }) {
  const familyName = useFamily()?.name ?? '…';
  const memberCount = useMembers().length;
  return (
    <FrostedCard style={styles.card}>
      <Across gap={14}>
        <Gradient name="signature" style={styles.emblem}>
          <Icon name="home" size={26} color="onFill" />
        </Gradient>
        <Down grow gap={0}>
          <Txt kind="heading">{familyName}</Txt>
          {memberCount > 0 && <Txt kind="caption">{t('member.count', { count: memberCount })}</Txt>}
        </Down>
      </Across>
      {children}
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, borderRadius: 24 },
  emblem: { width: 56, height: 56, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
