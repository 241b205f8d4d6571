import Sheet from '../../components/Sheet';
import useTree from '../../hooks/useTree';
import PersonList from './PersonList';

/** A sheet that closes itself after passing the chosen person to `onSelect`. */
export default function PersonPicker({ title, excludedIds, onSelect, onClose }) {
  const treeState = useTree();

  function handleSelect(person) {
    onClose();
    onSelect(person);
  }

  return (
    <Sheet scroll={false} title={title} onClose={onClose}>
      <PersonList treeState={treeState} excludedIds={excludedIds} onSelect={handleSelect} />
    </Sheet>
  );
}
