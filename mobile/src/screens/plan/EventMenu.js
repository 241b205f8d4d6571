import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { hasEventEnded, isCancelled } from '@porchlight/core/plan/events';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useGoBack } from '../../components/Header';
import { useCan } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { cancelEvent, deleteEvent } from '../../store/plan';
import EventFormSheet from './EventFormSheet';
import OptionsMenu from './OptionsMenu';

export default function EventMenu({ event, now }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const canEdit = useCan('createEvent') && !isCancelled(event);
  const canCancel = !isCancelled(event) && !hasEventEnded(event, now);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function handleDelete() {
    await dispatch(deleteEvent(event));
    goBack();
  }

  const creatorActions = [
    canEdit && { icon: 'create', title: t('event.edit'), onPress: () => setOpenSheet('edit') },
    canCancel
      ? {
          icon: 'close-circle',
          danger: true,
          title: t('event.cancel'),
          onPress: () => setOpenSheet('cancel'),
        }
      : { icon: 'trash', danger: true, title: t('event.delete'), onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <OptionsMenu title={t('event.options')} creatorId={event.creatorId} creatorActions={creatorActions} />
      {openSheet === 'edit' && <EventFormSheet event={event} onClose={closeSheet} />}
      {openSheet === 'cancel' && (
        <ConfirmSheet
          title={t('event.cancelTitle')}
          text={t('event.cancelText')}
          confirm={t('event.cancelConfirm')}
          onConfirm={() => dispatch(cancelEvent(event))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('event.deleteTitle')}
          text={t('event.deleteText')}
          confirm={t('common.delete')}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
