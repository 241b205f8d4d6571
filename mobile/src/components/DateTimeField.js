import { useState } from 'react';
import { themed } from '../theme';
import DateTimeInput from './DateTimeInput';
import { Across, Down } from './Layout';
import Notice from './Notice';
import Txt from './Txt';

/**
 * A labelled date or time picker. `value` and the argument of `onChange` are 'YYYY-MM-DD' when `mode` is 'date',
 * 'HH:mm' when it is 'time', or null when empty. `minimumDate` and `maximumDate` are optional 'YYYY-MM-DD' bounds.
 */
export default function DateTimeField({ label, mode = 'date', error, trailing, style, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Down gap={6} style={style}>
      <Txt kind="label" aria-hidden>
        {label}
      </Txt>
      <Across style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <DateTimeInput label={label} mode={mode} onFocusChange={setIsFocused} {...inputProps} />
        {trailing}
      </Across>
      <Notice text={error} />
    </Down>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    minHeight: 50,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.violet },
  invalid: { borderColor: colors.negative },
}));
