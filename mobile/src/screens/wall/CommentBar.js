import Withheld from '../../components/Withheld';
import WritingBar from '../../components/WritingBar';
import useDraft from '../../hooks/useDraft';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { addComment } from '../../store/wall';

export default function CommentBar({ post }) {
  const { draft, change, clear } = useDraft(`comment ${post.id}`, { text: '' });
  const add = useThunk(() => addComment(post, draft.text));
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
