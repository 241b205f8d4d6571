import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import PhotoChooser from '../../components/PhotoChooser';
import Screen from '../../components/Screen';
import SendState from '../../components/SendState';
import { useMembersFeed } from '../../hooks/useAdmin';
import { useMe } from '../../hooks/useFamily';
import { useUnsent } from '../../hooks/useOutbox';
import useProfileForm from '../../hooks/useProfileForm';
import { t } from '../../i18n';

export default function Profile({ navigation }) {
  const me = useMe();
  const profile = useMembersFeed().docs.find((member) => member.id === me.id) ?? me;
  const { form, displayName, photoId, isDirty, changePhoto, discardPhoto } = useProfileForm(profile);
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  const outboxEntry = useUnsent().findLast(({ lane }) => lane === `members/${me.id}`);
  const isSaved = form.formState.isSubmitted && !isDirty && !outboxEntry;

  function discardAndLeave() {
    discardPhoto();
    navigation.dispatch(blockedAction);
  }

  return (
    <Screen title={t('profile.title')}>
      <PhotoChooser name={displayName} holder={`members/${me.id}`} photoId={photoId} onChange={changePhoto} />
      <FormField
        form={form}
        name="displayName"
        icon="person"
        label={t('newcomer.name')}
        hint={t('profile.hint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Notice text={form.error} />
      <SendState parcelId={outboxEntry?.id} />
      {isSaved && <Notice tone="success" text={t('profile.saved')} />}
      <Button title={t('common.save')} disabled={!isDirty} busy={form.busy} onPress={form.submit} />
      {blockedAction && (
        <ConfirmSheet
          title={t('profile.discardTitle')}
          text={t('profile.discardText')}
          confirm={t('common.discard')}
          onConfirm={discardAndLeave}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
