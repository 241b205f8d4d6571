import { REACTIONS } from '@porchlight/core/wall';
import { t } from '../i18n';
import { PILL, themed, tint, useTextScale } from '../theme';
import { Across } from './Layout';
import Tap from './Tap';
import Txt from './Txt';

/** The six reactions. `onChange` gets an emoji, or null when the chosen one is pressed again. */
export default function ReactionDiscs({ value, onChange }) {
  const styles = useStyles();
  const size = 22 / useTextScale();
  return (
    <Across gap={4} role="group" aria-label={t('reaction.choose')} style={styles.discs}>
      {Object.entries(REACTIONS).map(([name, emoji]) => (
        <Tap
          key={name}
          role="checkbox"
          label={t(`reaction.${name}`)}
          checked={emoji === value}
          onPress={() => onChange(emoji === value ? null : emoji)}
          style={[styles.disc, emoji === value && styles.chosen]}
        >
          <Txt size={size} allowFontScaling={false}>
            {emoji}
          </Txt>
        </Tap>
      ))}
    </Across>
  );
}

const useStyles = themed((colors) => ({
  discs: { justifyContent: 'space-between', maxWidth: 340 },
  disc: {
    alignItems: 'center',
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.violet, backgroundColor: tint(colors.violet, 0.25) },
}));
