import { useDispatch } from 'react-redux';
import Screen from '../../components/Screen';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { foundFamily } from '../../store/entry';
import NewcomerForm from './NewcomerForm';

export default function FoundFamily() {
  const dispatch = useDispatch();
  return (
    <Screen glow title={t('begin.found')}>
      <Txt color="supporting">{t('found.text')}</Txt>
      <NewcomerForm
        founding
        submit={t('found.submit')}
        onSubmit={(values) => dispatch(foundFamily(values))}
      />
    </Screen>
  );
}
