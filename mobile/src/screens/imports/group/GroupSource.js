import Button from '../../../components/Button';
import Field from '../../../components/Field';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import useGroupReader from '../../../hooks/useGroupReader';
import { t } from '../../../i18n';
import FileDropZone from '../FileDropZone';

const SOURCES = [
  { name: 'whatsApp', icon: 'chatbubble', color: 'positive' },
  { name: 'telegram', icon: 'paper-plane', color: 'notice' },
  { name: 'messenger', icon: 'chatbubble-ellipses', color: 'violet' },
  { name: 'contacts', icon: 'people', color: 'amber' },
];

function ChatPicker({ reader }) {
  const { source, chats } = reader.chatChoice;

  function handleSelect(chatId) {
    reader.closeChatChoice();
    reader.run(source, chatId);
  }

  return (
    <Sheet title={t('groupImport.chooseChat')} onClose={reader.closeChatChoice}>
      <RowGroup>
        {chats.map(({ id, name }) => (
          <Row
            key={id}
            icon="chatbubbles"
            title={name || t('groupImport.unnamedChat')}
            onPress={() => handleSelect(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Reads a file or pasted text into `groupDraft`, a `useGroupDraft` result. */
export default function GroupSource({ groupDraft: { draft, change } }) {
  const fileReader = useGroupReader(change);
  const textReader = useGroupReader(change);
  return (
    <>
      <FileDropZone
        icon="chatbubbles"
        title={t('groupImport.drop')}
        hint={t('groupImport.dropHint')}
        isBusy={fileReader.busy}
        onFile={fileReader.run}
      />
      <Notice text={fileReader.error} />
      <Field
        multiline
        label={t('groupImport.paste')}
        hint={t('groupImport.pasteHint')}
        autoCorrect={false}
        error={textReader.error}
        value={draft.pastedText}
        onChangeText={(pastedText) => change({ pastedText })}
      />
      <Button
        look="outline"
        title={t('groupImport.readPasted')}
        onPress={() => textReader.run(draft.pastedText)}
      />
      <RowGroup label={t('groupImport.sources')}>
        {SOURCES.map(({ name, ...icon }) => (
          <Row
            key={name}
            {...icon}
            title={t(`groupImport.source.${name}`)}
            detail={t(`groupImport.source.${name}Text`)}
          />
        ))}
      </RowGroup>
      {fileReader.chatChoice && <ChatPicker reader={fileReader} />}
      {textReader.chatChoice && <ChatPicker reader={textReader} />}
    </>
  );
}
