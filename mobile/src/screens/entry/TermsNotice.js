import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { t } from '../../i18n';

/** States that pressing the button titled `submitTitle` accepts the terms, and links to both documents. */
export default function TermsNotice({ submitTitle }) {
  const navigation = useNavigation();
  return (
    <Down center gap={0}>
      <Txt kind="caption" center>
        {t('legal.acceptance', { button: submitTitle })}
      </Txt>
      <Across wrap gap={0} style={{ justifyContent: 'center' }}>
        <Button small look="quiet" title={t('legal.terms')} onPress={() => navigation.navigate('Terms')} />
        <Button
          small
          look="quiet"
          title={t('legal.privacy')}
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </Across>
    </Down>
  );
}
