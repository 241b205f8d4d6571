import useTask from '../hooks/useTask';
import { t } from '../i18n';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Txt from './Txt';

/** Asks before something that cannot be undone. If `onConfirm` rejects, it stays open and says why. */
export default function ConfirmSheet({ text, confirm, look = 'danger', onConfirm, children, ...sheet }) {
  const task = useTask(onConfirm, { inline: true });
  return (
    <Sheet {...sheet}>
      <Txt>{text}</Txt>
      {children}
      <Notice text={task.error} />
      <Button
        look={look}
        title={confirm}
        busy={task.busy}
        onPress={async () => (await task.run()) && sheet.onClose()}
      />
      <Button look="outline" title={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
