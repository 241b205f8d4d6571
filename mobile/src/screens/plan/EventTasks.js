import { useState } from 'react';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useCan } from '../../hooks/useFamily';
import { useEventTasks } from '../../hooks/usePlan';
import { t } from '../../i18n';
import { ENTRY_COLORS } from './colors';
import TaskFormSheet from './TaskFormSheet';
import TaskRow from './TaskRow';

export default function EventTasks({ eventId, isEventOpen, now }) {
  const tasks = useEventTasks(eventId);
  const canAddTask = useCan('createEvent') && isEventOpen;
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      {(tasks.length > 0 || canAddTask) && (
        <RowGroup label={t('event.tasks')}>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} now={now} />
          ))}
          {canAddTask && (
            <Row
              icon="add"
              color={ENTRY_COLORS.task}
              title={t('event.addTask')}
              trailing={null}
              onPress={() => setIsFormOpen(true)}
            />
          )}
        </RowGroup>
      )}
      {isFormOpen && <TaskFormSheet initialValues={{ eventId }} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
