import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import ChoiceRow from '../../components/ChoiceRow';
import { Down } from '../../components/Layout';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { chooseAppearance } from '../../store/slices/appearance';
import { SCHEMES, TEXT_SCALES } from '../../theme';

const SCHEME_ICONS = {
  dark: { icon: 'moon', color: 'violet' },
  light: { icon: 'sunny', color: 'amber' },
  system: { icon: 'phone-portrait', color: 'aqua' },
};

export default function Appearance() {
  const appearance = useSelector((state) => state.appearance);
  const updateAppearance = useThunk(chooseAppearance).run;
  const sizeOptions = TEXT_SCALES.map((value, index) => ({ value, text: t(`appearance.size.${index}`) }));

  return (
    <Screen title={t('appearance.title')}>
      <RowGroup label={t('appearance.textSize')}>
        <Down style={styles.sizes}>
          <ChipGroup
            label={t('appearance.textSize')}
            options={sizeOptions}
            value={appearance.textScale}
            onChange={(textScale) => updateAppearance({ textScale })}
          />
          <Txt size={15}>{t('appearance.sample')}</Txt>
        </Down>
      </RowGroup>
      <RowGroup label={t('appearance.theme')}>
        {SCHEMES.map((scheme) => (
          <ChoiceRow
            key={scheme}
            {...SCHEME_ICONS[scheme]}
            title={t(`appearance.scheme.${scheme}`)}
            checked={scheme === appearance.scheme}
            onPress={() => updateAppearance({ scheme })}
          />
        ))}
      </RowGroup>
      <Txt kind="caption" center>
        {t('appearance.deviceOnly')}
      </Txt>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sizes: { padding: 16 },
});
