import { useNavigation } from '@react-navigation/native';
import { isTaskDone } from '@porchlight/core/plan/tasks';
import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import MemberAvatar from '../../components/MemberAvatar';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SendState from '../../components/SendState';
import Txt from '../../components/Txt';
import { nameOf, useMember } from '../../hooks/useFamily';
import useMarkAlertsRead from '../../hooks/useMarkAlertsRead';
import useNow from '../../hooks/useNow';
import { usePlanEvent, usePlanTask } from '../../hooks/usePlan';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { setTaskStatus } from '../../store/plan';
import { ENTRY_COLORS } from './colors';
import { formatDueDate } from './formatting';
import SummaryCard from './SummaryCard';
import TaskMenu from './TaskMenu';
import { getTaskPill } from './TaskRow';

function MemberRow({ memberId, detail }) {
  const member = useMember(memberId);
  return (
    <Row title={nameOf(member)} detail={detail} leading={<MemberAvatar memberId={memberId} size={34} />} />
  );
}

function TaskDetails({ task }) {
  const navigation = useNavigation();
  const now = useNow();
  const event = usePlanEvent(task.eventId).doc;
  const statusChange = useThunk(setTaskStatus);
  const pill = getTaskPill(task, now);
  return (
    <>
      <SummaryCard icon="clipboard" color={ENTRY_COLORS.task} title={task.title}>
        <Txt kind="row" center>
          {formatDueDate(task, now)}
        </Txt>
        {pill && <Pill {...pill} />}
      </SummaryCard>
      {isTaskDone(task) ? (
        <Button
          look="outline"
          icon="refresh"
          title={t('task.reopen')}
          onPress={() => statusChange.run(task, 'open')}
        />
      ) : (
        <Button icon="checkmark" title={t('task.complete')} onPress={() => statusChange.run(task, 'done')} />
      )}
      <SendState parcelId={task.parcelId} />
      <RowGroup>
        <MemberRow memberId={task.assigneeId} detail={t('task.assignee')} />
        {task.creatorId !== task.assigneeId && (
          <MemberRow memberId={task.creatorId} detail={t('task.creator')} />
        )}
        {event && (
          <Row
            icon="calendar"
            title={event.title}
            detail={t('event.title')}
            onPress={() => navigation.navigate('Event', { eventId: event.id })}
          />
        )}
      </RowGroup>
    </>
  );
}

export default function TaskScreen({ route }) {
  const { taskId } = route.params;
  const feed = usePlanTask(taskId);
  const task = feed.doc;
  useMarkAlertsRead(`/task/${taskId}`);
  return (
    <Screen title={t('task.title')} actions={task && <TaskMenu task={task} />}>
      {task ? <TaskDetails task={task} /> : <FeedState feed={feed} />}
    </Screen>
  );
}
