import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useUnsent } from '../../hooks/useOutbox';
import { t } from '../../i18n';
import { signOutAllDevices, signOutDevice } from '../../store/signOut';
import OfflineSignOutNotice from '../location/OfflineSignOutNotice';

/** `scope` is 'device' or 'everywhere'. */
export function SignOutSheet({ scope, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const unsentCount = useUnsent().length;

  function reviewUnsent() {
    onClose();
    navigation.navigate('Unsent');
  }

  return (
    <ConfirmSheet
      title={t('signOut.title', { context: scope })}
      text={t('signOut.text', { context: scope })}
      confirm={unsentCount > 0 ? t('signOut.discardAndConfirm') : t('signOut.confirm')}
      onConfirm={() => dispatch(scope === 'everywhere' ? signOutAllDevices() : signOutDevice())}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice tone="warning" text={t('signOut.unsent', { count: unsentCount })}>
          <Button small look="outline" title={t('unsent.review')} onPress={reviewUnsent} />
        </Notice>
      )}
      <OfflineSignOutNotice />
    </ConfirmSheet>
  );
}

export default function SignOutRows() {
  const [scope, setScope] = useState(null);
  return (
    <>
      <RowGroup>
        <Row danger icon="log-out" title={t('common.signOut')} onPress={() => setScope('device')} />
        <Row
          danger
          icon="phone-portrait"
          title={t('signOut.everywhere')}
          detail={t('signOut.everywhereHint')}
          onPress={() => setScope('everywhere')}
        />
      </RowGroup>
      {scope && <SignOutSheet scope={scope} onClose={() => setScope(null)} />}
    </>
  );
}
