import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { t } from '../../i18n';

export default function DownloadFirstButton() {
  const navigation = useNavigation();
  return (
    <Button
      look="outline"
      icon="download"
      title={t('account.downloadFirst')}
      onPress={() => navigation.navigate('DownloadData')}
    />
  );
}
