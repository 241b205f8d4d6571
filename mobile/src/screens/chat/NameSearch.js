import { useState } from 'react';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Input from '../../components/Input';
import { Across } from '../../components/Layout';
import { t } from '../../i18n';
import { themed } from '../../theme';

export default function NameSearch({ value, onChange }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Across style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="supporting" />
      <Input
        label={t('chat.search')}
        placeholder={t('chat.search')}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" size={24} label={t('chat.clearSearch')} onPress={() => onChange('')} />
      )}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    marginHorizontal: 16,
    marginVertical: 12,
    paddingLeft: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.violet },
  input: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
}));
