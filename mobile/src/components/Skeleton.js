import { View } from 'react-native';
import { t } from '../i18n';
import { themed } from '../theme';
import { Across, Down } from './Layout';

/** The outline of a list that is still loading. */
export default function Skeleton({ rows = 4 }) {
  const styles = useStyles();
  return (
    <Down gap={24} role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Across key={row} gap={12}>
          <View style={styles.disc} />
          <Down grow gap={8}>
            <View style={[styles.bar, styles.short]} />
            <View style={styles.bar} />
          </Down>
        </Across>
      ))}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  list: { padding: 16 },
  disc: { width: 44, height: 44, borderRadius: 22, backgroundColor: colors.hairline },
  bar: { height: 14, borderRadius: 7, backgroundColor: colors.hairline },
  short: { width: '45%' },
}));
