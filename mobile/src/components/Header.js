import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { COLUMN, themed } from '../theme';
import IconButton from './IconButton';
import { Across } from './Layout';
import Txt from './Txt';

/** Goes back, or to the first screen when a link led straight here. */
export function useGoBack() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(navigation.getState().routeNames[0]);
}

/** A screen's top bar. Children take the place of the title. */
export default function Header({ title, back = true, actions, children, style }) {
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }, style]}>
      <Across gap={4} style={[styles.row, back && styles.withBack]}>
        {back && (
          <IconButton icon="arrow-back" fill={null} iconSize={24} label={t('common.back')} onPress={goBack} />
        )}
        <Across grow>
          {children ?? (
            <Txt kind="title" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Txt>
          )}
        </Across>
        {actions}
      </Across>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  row: {
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    minHeight: 60,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 12,
  },
  withBack: { paddingLeft: 6 },
  title: { flex: 1 },
}));
