import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useGoBack } from '../../components/Header';
import { useCan } from '../../hooks/useFamily';
import { t } from '../../i18n';
import { deleteTask } from '../../store/plan';
import OptionsMenu from './OptionsMenu';
import TaskFormSheet from './TaskFormSheet';

export default function TaskMenu({ task }) {
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const canEdit = useCan('createEvent');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function handleDelete() {
    await dispatch(deleteTask(task));
    goBack();
  }

  const creatorActions = [
    canEdit && { icon: 'create', title: t('task.edit'), onPress: () => setOpenSheet('edit') },
    { icon: 'trash', danger: true, title: t('task.delete'), onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <OptionsMenu title={t('task.options')} creatorId={task.creatorId} creatorActions={creatorActions} />
      {openSheet === 'edit' && <TaskFormSheet task={task} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('task.deleteTitle')}
          text={t('task.deleteText')}
          confirm={t('common.delete')}
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
