import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** A choice of actions, each with a `Row`'s props; false ones are left out. Keep it mounted, and switch `visible`. */
export default function MenuSheet({ visible = true, actions, children, ...sheet }) {
  const chosen = useRef(null);
  // A list has one menu per row, so each is rendered only from its first opening.
  const [hasOpened, setHasOpened] = useState(visible);
  if (visible && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  function finish() {
    chosen.current?.();
    chosen.current = null;
  }

  function choose({ onPress }) {
    chosen.current = onPress;
    sheet.onClose();
    // iOS cannot open a picker or another sheet until this one has gone.
    if (Platform.OS !== 'ios') finish();
  }

  return (
    <Sheet {...sheet} visible={visible} onDismiss={finish}>
      {children}
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <Row key={action.title} trailing={null} {...action} onPress={() => choose(action)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
