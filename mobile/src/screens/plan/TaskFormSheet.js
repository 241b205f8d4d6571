import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { isActive } from '@porchlight/core/permissions';
import { hasEventEnded, isCancelled } from '@porchlight/core/plan/events';
import { taskFormSchema } from '@porchlight/core/plan/forms';
import { DATE_MAX, DATE_MIN } from '@porchlight/core/plan/limits';
import ChipGroup from '../../components/ChipGroup';
import DateTimeField from '../../components/DateTimeField';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import { Down } from '../../components/Layout';
import MemberChoices from '../../components/MemberChoices';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import { useMe, useMember } from '../../hooks/useFamily';
import useNow from '../../hooks/useNow';
import { useCurrentEvents } from '../../hooks/usePlan';
import useSchemaForm from '../../hooks/useSchemaForm';
import useSelectableMembers from '../../hooks/useSelectableMembers';
import { t } from '../../i18n';
import { saveTask } from '../../store/plan';
import FormSheet from './FormSheet';

function DueDateField({ control }) {
  const { field, fieldState } = useController({ control, name: 'dueAt' });
  const clearButton = field.value && (
    <IconButton icon="close" size={28} label={t('task.clearDueDate')} onPress={() => field.onChange(null)} />
  );
  return (
    <DateTimeField
      label={t('task.dueDate')}
      value={field.value}
      onChange={field.onChange}
      minimumDate={DATE_MIN}
      maximumDate={DATE_MAX}
      error={fieldState.error?.message}
      trailing={clearButton}
    />
  );
}

function AssigneeField({ control }) {
  const members = useSelectableMembers();
  const { field, fieldState } = useController({ control, name: 'assigneeId' });
  return (
    <Down gap={6}>
      <Txt kind="label">{t('task.assignee')}</Txt>
      <Txt kind="caption">{t('task.visibility')}</Txt>
      <Notice text={fieldState.error?.message} />
      <MemberChoices
        single
        members={members}
        value={[field.value]}
        onChange={([memberId]) => field.onChange(memberId)}
      />
    </Down>
  );
}

function EventField({ control }) {
  const now = useNow();
  const { field } = useController({ control, name: 'eventId' });
  const isSelectable = (event) =>
    event.id === field.value || (!isCancelled(event) && !hasEventEnded(event, now));
  const events = useCurrentEvents().docs.filter(isSelectable);
  if (events.length === 0) return null;
  const options = [
    { value: null, text: t('task.noEvent') },
    ...events.map((event) => ({ value: event.id, text: event.title, icon: 'calendar' })),
  ];
  return (
    <Down gap={2}>
      <Txt kind="label">{t('task.event')}</Txt>
      <ChipGroup label={t('task.event')} options={options} value={field.value} onChange={field.onChange} />
    </Down>
  );
}

/** Edits `task`, or creates a task from `initialValues` (`dueAt`, `eventId`) if `task` is unset. */
export default function TaskFormSheet({ task, initialValues, onClose }) {
  const dispatch = useDispatch();
  const me = useMe();
  const assignee = useMember(task?.assigneeId);
  const defaultValues = task
    ? {
        title: task.title,
        assigneeId: isActive(assignee) ? assignee.id : null,
        dueAt: task.dueAt,
        eventId: task.eventId,
      }
    : { title: '', assigneeId: me.id, dueAt: null, eventId: null, ...initialValues };
  const form = useSchemaForm(taskFormSchema, defaultValues, async (values) => {
    await dispatch(saveTask(values, task));
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={task ? t('task.edit') : t('task.new')}
      submitTitle={task ? t('common.save') : t('task.create')}
      onClose={onClose}
    >
      {/* The return key must not submit, because the assignee follows this field. */}
      <FormField
        form={form}
        name="title"
        label={t('task.name')}
        placeholder={t('task.namePlaceholder')}
        onSubmitEditing={undefined}
      />
      <DueDateField control={form.control} />
      <AssigneeField control={form.control} />
      <EventField control={form.control} />
    </FormSheet>
  );
}
