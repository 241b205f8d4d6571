import { useRef } from 'react';
import { Platform } from 'react-native';
import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** A choice of actions, each with a `Row`'s props; false ones are left out. Keep it mounted, and switch `visible`. */
export default function MenuSheet({ actions, children, ...sheet }) {
  const chosen = useRef(null);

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
    <Sheet {...sheet} onDismiss={finish}>
      {children}
      <RowGroup>
        {actions.filter(Boolean).map((action) => (
          <Row key={action.title} trailing={null} {...action} onPress={() => choose(action)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
