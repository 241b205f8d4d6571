import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useGoBack } from '../../../components/Header';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Withheld from '../../../components/Withheld';
import { useOnline } from '../../../hooks/useSession';
import useTask from '../../../hooks/useTask';
import { t } from '../../../i18n';

/**
 * A form that asks before discarding input while `isDirty`. After `onSave` resolves it goes back, or passes the
 * result to `onSaved`. `permission` is the one that saving requires, or null.
 */
export default function FormScreen({ title, permission = 'editTree', isDirty, onSave, onSaved, children }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isOnline = useOnline();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const save = useTask(async () => {
    const result = await onSave();
    isSavedRef.current = true;
    if (!navigation.isFocused()) return;
    if (onSaved) onSaved(result);
    else goBack();
  });

  return (
    <Screen
      title={title}
      actions={<Button small title={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      {permission && <Withheld permission={permission} />}
      <Notice tone="warning" icon="cloud-offline" text={!isOnline && t('tree.form.offline')} />
      {children}
      {blockedAction && (
        <ConfirmSheet
          title={t('tree.form.discardTitle')}
          text={t('tree.form.discardText')}
          confirm={t('common.discard')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
