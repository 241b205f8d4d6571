import { Platform } from 'react-native';
import { themed } from '../theme';
import IconButton from './IconButton';
import Input from './Input';
import { Across } from './Layout';

// With a hardware keyboard, Enter sends and Shift-Enter breaks the line. A phone's keyboard reports no Shift.
const isSendKey = ({ key, shiftKey, isComposing }) => key === 'Enter' && shiftKey === false && !isComposing;

/**
 * A growing text input with a send button. `leading` is rendered before the input, and `idle` replaces the button
 * while there is nothing to send. With `hasAttachments`, an empty text can be sent.
 */
export default function WritingBar({ sendLabel, onSend, leading, idle, hasAttachments = false, ...input }) {
  const styles = useStyles();
  const isEmpty = !input.value.trim() && !hasAttachments;

  function onKeyPress(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (!isEmpty) onSend();
  }

  return (
    <Across gap={4} style={styles.bar}>
      {leading}
      <Input
        multiline
        rows={Platform.select({ web: 1 })}
        placeholder={input.label}
        onKeyPress={onKeyPress}
        style={styles.input}
        {...input}
      />
      {(isEmpty && idle) || (
        <IconButton
          icon="send"
          size={40}
          iconSize={18}
          fill="fill"
          color="onFill"
          label={sendLabel}
          disabled={isEmpty}
          onPress={onSend}
        />
      )}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    alignItems: 'flex-end',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  input: {
    flex: 1,
    maxHeight: 140,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
