import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useGoBack } from '../../components/Header';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { t } from '../../i18n';
import { removeFromFamily } from '../../store/admin';
import { showToast } from '../../store/slices/toasts';

export default function RemoveMemberRow({ member }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.displayName;

  async function removeAndGoBack() {
    await dispatch(removeFromFamily(member.id));
    dispatch(showToast(t('memberDetail.removed', { name })));
    goBack();
  }

  return (
    <>
      <RowGroup>
        <Row
          danger
          icon="person-remove"
          title={t('memberDetail.remove')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('memberDetail.removeTitle', { name })}
          text={t('memberDetail.removeText', { name, context: member.role })}
          confirm={t('memberDetail.removeConfirm')}
          onConfirm={removeAndGoBack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
