import { StyleSheet } from 'react-native';
import FrostedCard from '../../components/FrostedCard';
import IconTile from '../../components/IconTile';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';

/** The centred card at the top of the event and task screens. */
export default function SummaryCard({ icon, color, title, children }) {
  return (
    <FrostedCard style={styles.card}>
      <Down center gap={10}>
        <IconTile round icon={icon} color={color} size={56} />
        <Txt kind="title" size={24} role="heading" aria-level={2} center selectable style={styles.title}>
          {title}
        </Txt>
        {children}
      </Down>
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 400, alignSelf: 'center', padding: 20, borderRadius: 24 },
  title: { alignSelf: 'stretch' },
});
