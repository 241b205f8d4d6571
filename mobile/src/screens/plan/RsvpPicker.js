import { RSVP_ANSWERS, getRsvpAnswer } from '@porchlight/core/plan/events';
import ChipGroup from '../../components/ChipGroup';
import { Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import { useMe } from '../../hooks/useFamily';
import useThunk from '../../hooks/useThunk';
import { t } from '../../i18n';
import { saveRsvp } from '../../store/plan';
import { themed } from '../../theme';

const ANSWER_ICONS = { yes: 'checkmark-circle', maybe: 'help-circle', no: 'close-circle' };

export default function RsvpPicker({ event }) {
  const styles = useStyles();
  const me = useMe();
  const rsvp = useThunk(saveRsvp);
  return (
    <Down center gap={4} style={styles.section}>
      <Txt kind="label">{t('rsvp.question')}</Txt>
      <ChipGroup
        label={t('rsvp.question')}
        options={RSVP_ANSWERS.map((value) => ({
          value,
          text: t(`rsvp.choice.${value}`),
          icon: ANSWER_ICONS[value],
        }))}
        value={getRsvpAnswer(event, me.id)}
        onChange={(answer) => rsvp.run(event, answer)}
        style={styles.choices}
      />
    </Down>
  );
}

const useStyles = themed((colors) => ({
  section: {
    alignSelf: 'stretch',
    marginTop: 4,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  choices: { justifyContent: 'center', marginHorizontal: -12 },
}));
