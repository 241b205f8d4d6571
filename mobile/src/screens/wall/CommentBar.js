import Withheld from '../../components/Withheld';
import WritingBar from '../../components/WritingBar';
import useDraft from '../../hooks/useDraft';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { addComment } from '../../store/wall';

export default function CommentBar({ postId }) {
  const { draft, change, clear } = useDraft(`comment ${postId}`, { text: '' });
  const add = useThunk(() => addComment(postId, draft.text));
  return (
    <Withheld permission="comment" style={{ margin: 12 }}>
      <WritingBar
        label={t('comment.write')}
        sendLabel={t('comment.send')}
        value={draft.text}
        onChangeText={(text) => change({ text })}
        onSend={async () => !add.busy && (await add.run()) && clear()}
      />
    </Withheld>
  );
}
