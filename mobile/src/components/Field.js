import { useState } from 'react';
import { t } from '../i18n';
import { themed } from '../theme';
import Icon from './Icon';
import Input from './Input';
import { Across, Down } from './Layout';
import Notice from './Notice';
import Txt from './Txt';

/** A labelled input with its error beneath. `limit` adds a counter; text past it is never cut off. */
export default function Field({ label, icon, hint, error, limit, trailing, onBlur, style, ...input }) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const leave = () => {
    setFocused(false);
    onBlur?.();
  };
  return (
    <Down gap={6}>
      <Txt kind="label" aria-hidden>
        {label}
      </Txt>
      <Across style={[styles.frame, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && <Icon name={icon} size={18} color="supporting" />}
        <Input
          label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={[styles.input, input.multiline && styles.tall, style]}
          {...input}
        />
        {trailing}
      </Across>
      {limit && (
        <Txt kind="caption" color={input.value.length > limit ? 'negative' : 'faint'} style={styles.counter}>
          {t('field.counter', { used: input.value.length, limit })}
        </Txt>
      )}
      {hint && !error && <Txt kind="caption">{hint}</Txt>}
      <Notice text={error} />
    </Down>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.violet },
  wrong: { borderColor: colors.negative },
  input: { flex: 1, paddingVertical: 14, outlineWidth: 0, outlineStyle: 'solid' },
  tall: { minHeight: 120, verticalAlign: 'top' },
  counter: { alignSelf: 'flex-end' },
}));
