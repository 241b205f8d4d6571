import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { selectLastTreeEdit, treeEditsDismissed } from '../../store/slices/treeEdits';
import { undoTreeEdit } from '../../store/tree';
import MessageBar from './MessageBar';

/** Offers to undo this session's tree edits, latest first. */
export default function UndoBar({ style }) {
  const dispatch = useDispatch();
  const edit = useSelector(selectLastTreeEdit);
  const undo = useThunk(undoTreeEdit, { done: t('tree.edit.undone') });
  if (!edit) return null;
  return (
    <MessageBar
      icon="checkmark-circle"
      color="positive"
      text={edit.description}
      style={style}
      onDismiss={() => dispatch(treeEditsDismissed())}
    >
      <Button
        small
        look="quiet"
        title={t('tree.edit.undo')}
        busy={undo.busy}
        onPress={() => undo.run(edit.editId)}
      />
    </MessageBar>
  );
}
