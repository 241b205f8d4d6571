import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDateKey } from '@porchlight/core/dateKeys';
import { isTaskDone, isTaskOverdue } from '@porchlight/core/plan/tasks';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import { nameOf, useMe, useMember } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setTaskStatus } from '../../store/plan';
import { themed } from '../../theme';
import { ENTRY_COLORS } from './colors';
import EntryRow from './EntryRow';
import { formatDueDate } from './formatting';

/** Returns `Pill` props for a done or overdue task, or null. */
export function getTaskPill(task, now) {
  if (isTaskDone(task)) return { text: t('task.done'), icon: 'checkmark', color: 'positive' };
  if (!isTaskOverdue(task, formatDateKey(now))) return null;
  return { text: t('agenda.overdue'), icon: 'alert-circle', color: 'negative' };
}

function TaskCheckbox({ task, now }) {
  const styles = useStyles();
  const statusChange = useThunk(setTaskStatus);
  const isDone = isTaskDone(task);
  const isOverdue = isTaskOverdue(task, formatDateKey(now));
  return (
    <Tap
      role="checkbox"
      label={t('task.checkbox', { title: task.title })}
      checked={isDone}
      onPress={() => statusChange.run(task, isDone ? 'open' : 'done')}
      style={styles.target}
    >
      <View style={[styles.box, isOverdue && styles.overdue, isDone && styles.checked]}>
        {isDone && <Icon name="checkmark" size={16} color="onFill" />}
      </View>
    </Tap>
  );
}

export default function TaskRow({ task, now }) {
  const navigation = useNavigation();
  const me = useMe();
  const assignee = useMember(task.assigneeId);
  const assigneeText =
    task.assigneeId === me.id ? t('task.forMe') : t('task.forMember', { name: nameOf(assignee) });
  return (
    <EntryRow
      checkbox={<TaskCheckbox task={task} now={now} />}
      title={task.title}
      detail={task.dueAt ? `${assigneeText} · ${formatDueDate(task, now)}` : assigneeText}
      pill={getTaskPill(task, now)}
      isStruckOut={isTaskDone(task)}
      parcelId={task.parcelId}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    />
  );
}

const useStyles = themed((colors) => ({
  target: { width: 48, alignSelf: 'stretch', alignItems: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors[ENTRY_COLORS.task],
  },
  overdue: { borderColor: colors.negative },
  checked: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
