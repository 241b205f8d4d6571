import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { Across } from '../../components/Layout';
import { t } from '../../i18n';

const PROMPT_ICONS = {
  missed: 'newspaper',
  upcoming: 'calendar',
  birthday: 'gift',
  relatives: 'git-network',
};

export default function PromptChips({ disabled, onAsk }) {
  return (
    <Across wrap style={styles.chips}>
      {Object.entries(PROMPT_ICONS).map(([name, icon]) => {
        const question = t(`ask.prompt.${name}`);
        return (
          <Chip key={name} icon={icon} text={question} disabled={disabled} onPress={() => onAsk(question)} />
        );
      })}
    </Across>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: 'center', rowGap: 0 },
});
