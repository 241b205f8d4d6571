import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { PILL, useTextScale } from '../../theme';

/** Opens Ask from the Wall's header. Its size ignores text scaling, so that the header fits 320 points. */
export default function AskPill() {
  const navigation = useNavigation();
  return (
    <Tap label={t('ask.open')} onPress={() => navigation.navigate('Ask')}>
      <Gradient style={styles.pill}>
        <Icon name="sparkles" size={14} color="onFill" />
        <Txt size={13 / useTextScale()} weight="800" color="onFill" maxFontSizeMultiplier={1}>
          {t('ask.pill')}
        </Txt>
      </Gradient>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: 32,
    paddingHorizontal: 10,
    borderRadius: PILL,
  },
});
