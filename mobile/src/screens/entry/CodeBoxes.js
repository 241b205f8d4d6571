import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH, readCode } from '@porchlight/core/signIn';
import Input from '../../components/Input';
import { Across, Down } from '../../components/Layout';
import Notice from '../../components/Notice';
import Txt from '../../components/Txt';
import { themed } from '../../theme';

/** Six boxes over one real input, so that pasting and the phone's own autofill work. */
export default function CodeBoxes({ value, onChangeText, error, ...input }) {
  const styles = useStyles();
  return (
    <Down gap={6}>
      <View>
        <Across aria-hidden gap={6} style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, index === value.length && styles.next]}>
              <Txt kind="title">{value[index]}</Txt>
            </View>
          ))}
        </Across>
        <Input
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(typed) => onChangeText(readCode(typed).slice(0, CODE_LENGTH))}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...input}
        />
      </View>
      <Notice text={error} />
    </Down>
  );
}

const useStyles = themed((colors) => ({
  boxes: { justifyContent: 'center' },
  box: {
    flex: 1,
    maxWidth: 46,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  next: { borderColor: colors.violet },
  // Android treats a transparent text colour as unset. iOS ignores touches below an opacity of 0.01.
  input: { color: 'transparent', opacity: 0.02, outlineWidth: 0, outlineStyle: 'solid' },
}));
