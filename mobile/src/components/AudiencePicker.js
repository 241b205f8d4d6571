import { AUDIENCES, audienceKeyFor, readersOf } from '@porchlight/core/audience';
import { useMe, useMembers } from '../hooks/useFamily';
import { t } from '../i18n';
import { themed, tint, useTextScale } from '../theme';
import Icon from './Icon';
import { Across, Down } from './Layout';
import Notice from './Notice';
import Tap from './Tap';
import Txt from './Txt';

export const AUDIENCE_ICONS = {
  everyone: 'people',
  extended: 'git-network',
  household: 'home',
  self: 'lock-closed',
};

function describeReaders(audience, me, members) {
  const audienceKey = audienceKeyFor(audience, me);
  if (audienceKey === 'family') return t('audience.wholeFamily', { count: members.length });
  const others = readersOf({ audienceKey }, members).filter(({ id }) => id !== me.id);
  if (audience === 'self') return t('audience.onlyYou');
  return t('audience.yourHousehold', {
    names: [t('audience.you'), ...others.map((each) => each.displayName)].join(', '),
  });
}

/** The four audiences, and who the chosen one reaches. */
export default function AudiencePicker({ value, onChange }) {
  const styles = useStyles();
  const me = useMe();
  const members = useMembers();
  const flexBasis = useTextScale() > 1 ? '40%' : '20%';
  return (
    <Down gap={8}>
      <Txt kind="label">{t('audience.title')}</Txt>
      <Across wrap gap={6} role="radiogroup" aria-label={t('audience.title')} style={styles.choices}>
        {AUDIENCES.map((audience) => (
          <Tap
            key={audience}
            role="radio"
            label={t(`audience.${audience}`)}
            checked={audience === value}
            disabled={!audienceKeyFor(audience, me)}
            onPress={() => onChange(audience)}
            style={[styles.choice, { flexBasis }, audience === value && styles.chosen]}
          >
            <Icon name={AUDIENCE_ICONS[audience]} color={audience === value ? 'violet' : 'supporting'} />
            <Txt size={11} weight="700" center>
              {t(`audience.${audience}`)}
            </Txt>
          </Tap>
        ))}
      </Across>
      <Notice tone="info" icon="eye" text={describeReaders(value, me, members)} />
      {!me.householdId && <Txt kind="caption">{t('refusal.noHousehold')}</Txt>}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  choices: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
    paddingVertical: 10,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.violet, backgroundColor: tint(colors.violet) },
}));
