import { POST_TEXT_MAX } from '@porchlight/core/wall';
import AudiencePicker from '../../components/AudiencePicker';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { useGoBack } from '../../components/Header';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Withheld from '../../components/Withheld';
import { useCan } from '../../hooks/useFamily';
import usePostDraft from '../../hooks/usePostDraft';
import { t } from '../../i18n';
import ComposeMedia from './ComposeMedia';

export default function Compose() {
  const goBack = useGoBack();
  const { draft, started, restored, change, attach, detach, discard, publish } = usePostDraft();
  const ready = useCan('post') && started && !attach.busy;

  const share = (
    <Button
      small
      title={t('compose.publish')}
      disabled={!ready}
      busy={publish.busy}
      onPress={async () => (await publish.run()) && goBack()}
    />
  );

  return (
    <Screen title={t('wall.newPost')} actions={share}>
      <Withheld permission="post" />
      <Notice text={publish.error} />
      <Notice tone="warning" icon="document-text" text={restored && t('compose.restored')}>
        <Button small look="outline" title={t('compose.discard')} onPress={discard.run} />
      </Notice>
      <ComposeMedia attachments={draft.attachments} attach={attach} onRemove={detach.run} />
      <Field
        multiline
        label={t('compose.text')}
        placeholder={t('compose.prompt')}
        limit={POST_TEXT_MAX}
        value={draft.text}
        onChangeText={(text) => change({ text })}
      />
      <AudiencePicker value={draft.audience} onChange={(audience) => change({ audience })} />
    </Screen>
  );
}
