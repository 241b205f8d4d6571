import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import IconTile from '../../components/IconTile';
import { Across } from '../../components/Layout';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import useIsLargeText from '../../hooks/useIsLargeText';
import { t } from '../../i18n';

const SHORTCUTS = [
  { routeName: 'Members', icon: 'people', color: 'violet' },
  { routeName: 'Albums', icon: 'images', color: 'link' },
  { routeName: 'Sparks', icon: 'flash', color: 'amber' },
  { routeName: 'Location', icon: 'location', color: 'positive' },
  { routeName: 'Digests', icon: 'newspaper', color: 'aqua' },
  { routeName: 'Alerts', icon: 'notifications', color: 'pink' },
];

export default function Shortcuts() {
  const navigation = useNavigation();
  const width = useIsLargeText() ? '50%' : '33.3%';
  return (
    <Across wrap gap={0} style={styles.grid}>
      {SHORTCUTS.map(({ routeName, icon, color }) => (
        <Tap
          key={routeName}
          label={t(`more.shortcut.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.shortcut, { width }]}
        >
          <IconTile icon={icon} color={color} size={52} />
          <Txt size={12} weight="600" center>
            {t(`more.shortcut.${routeName}`)}
          </Txt>
        </Tap>
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  shortcut: { alignItems: 'center', gap: 6, paddingVertical: 7 },
});
