import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { eventFormSchema, getDefaultScheduleValues, getScheduleValues } from '@porchlight/core/plan/forms';
import FormField from '../../components/FormField';
import Txt from '../../components/Txt';
import { useMembers } from '../../hooks/useFamily';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { saveEvent } from '../../store/plan';
import FormSheet from './FormSheet';
import InviteePicker from './InviteePicker';
import ScheduleFields from './ScheduleFields';

/** The form's `inviteeIds` excludes the creator and former members. */
function getInitialValues({ event, initialDate, activeMembers }) {
  if (!event) {
    return {
      title: '',
      place: '',
      notes: '',
      inviteeIds: [],
      ...getDefaultScheduleValues(initialDate, Date.now()),
    };
  }
  const { title, place, notes, creatorId } = event;
  const activeIds = activeMembers.map((member) => member.id);
  const inviteeIds = event.inviteeIds.filter((id) => id !== creatorId && activeIds.includes(id));
  return { title, place, notes, inviteeIds, ...getScheduleValues(event) };
}

/** Edits `event`, or creates an event on the date key `initialDate` if `event` is unset. */
export default function EventFormSheet({ event, initialDate, onClose }) {
  const dispatch = useDispatch();
  const activeMembers = useMembers();
  const [initialValues] = useState(() => getInitialValues({ event, initialDate, activeMembers }));
  const form = useSchemaForm(eventFormSchema, initialValues, async (values) => {
    await dispatch(saveEvent(values, event));
    onClose();
  });
  const { field: invitees } = useController({ control: form.control, name: 'inviteeIds' });

  return (
    <FormSheet
      form={form}
      title={event ? t('event.edit') : t('event.new')}
      submitTitle={event ? t('common.save') : t('event.create')}
      onClose={onClose}
    >
      {event && <Txt kind="caption">{t('event.editNote')}</Txt>}
      {/* The return key must not submit, because the date and invitees follow these fields. */}
      <FormField
        form={form}
        name="title"
        label={t('event.name')}
        placeholder={t('event.namePlaceholder')}
        onSubmitEditing={undefined}
      />
      <ScheduleFields form={form} />
      <FormField
        form={form}
        name="place"
        icon="location-outline"
        label={t('event.place')}
        onSubmitEditing={undefined}
      />
      <InviteePicker value={invitees.value} onChange={invitees.onChange} />
      <FormField form={form} name="notes" multiline label={t('event.notes')} />
    </FormSheet>
  );
}
