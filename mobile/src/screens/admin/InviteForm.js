import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { INVITE_DAYS, SHARED_INVITE_USES, nameField } from '@porchlight/core/family';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import FormField from '../../components/FormField';
import FrostedCard from '../../components/FrostedCard';
import { Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import useSchemaForm from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { createInvite } from '../../store/admin';

const schema = z.object({
  shared: z.boolean(),
  inviteeName: z.preprocess((name) => name.trim() || null, nameField.nullable()),
});

/** Creates an invite and passes its id to `onCreated`. With `personId`, the invite is for that tree person. */
export default function InviteForm({ personId = null, inviteeName = '', onCreated }) {
  const dispatch = useDispatch();
  const form = useSchemaForm(schema, { shared: false, inviteeName }, async (values) => {
    const invite = await dispatch(createInvite({ ...values, personId }));
    onCreated(invite.id);
  });
  const isShared = useWatch({ control: form.control, name: 'shared' });
  const limits = { days: INVITE_DAYS, limit: SHARED_INVITE_USES };
  const kindOptions = [
    { value: false, icon: 'person', text: t('invites.personal') },
    { value: true, icon: 'people', text: t('invites.shared') },
  ];

  return (
    <FrostedCard style={styles.card}>
      <Txt kind="heading" role="heading" aria-level={2}>
        {t('invites.new')}
      </Txt>
      <Down gap={4}>
        {!personId && (
          <ChipGroup
            label={t('invites.kind')}
            options={kindOptions}
            value={isShared}
            onChange={(value) => form.setValue('shared', value)}
          />
        )}
        <Txt kind="caption">
          {isShared ? t('invites.sharedHint', limits) : t('invites.personalHint', limits)}
        </Txt>
      </Down>
      {!isShared && (
        <FormField
          form={form}
          name="inviteeName"
          icon="person"
          label={t('invites.inviteeName')}
          autoCapitalize="words"
        />
      )}
      <Notice text={form.error} />
      <Button title={t('invites.create')} busy={form.busy} onPress={form.submit} />
    </FrostedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20, borderRadius: 24 },
});
