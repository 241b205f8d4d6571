import { TICKET_TEXT_MAX } from '@porchlight/core/help';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { useQuestionDraft } from '../../hooks/useHelp';
import { t } from '../../i18n';

export default function NewQuestion({ navigation }) {
  const { text, setText, submitTask } = useQuestionDraft();

  async function handleSubmit() {
    if (await submitTask.run()) navigation.popTo('Help');
  }

  return (
    <Screen title={t('help.ask')}>
      <Field
        multiline
        label={t('help.questionLabel')}
        placeholder={t('help.questionPlaceholder')}
        limit={TICKET_TEXT_MAX}
        value={text}
        error={submitTask.error}
        onChangeText={setText}
      />
      <Notice tone="info" text={t('help.disclosure')} />
      <Button title={t('help.send')} busy={submitTask.busy} onPress={handleSubmit} />
    </Screen>
  );
}
