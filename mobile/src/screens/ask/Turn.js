import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { Across, Down } from '../../components/Layout';
import Txt from '../../components/Txt';
import useOpenLink from '../../hooks/useOpenLink';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';
import PendingIndicator from './PendingIndicator';

const ENTRANCE_OFFSET = 12;
const ENTRANCE_MS = 280;
const SOURCE_ICONS = {
  post: 'newspaper',
  event: 'calendar',
  task: 'checkbox',
  birthday: 'gift',
  person: 'person',
  relative: 'person',
};

function Bubble({ style, children }) {
  const styles = useStyles();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTRANCE_MS }));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.bubble, style, animatedStyle]}>{children}</Animated.View>;
}

function SourceLinks({ sources }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Down gap={2}>
      <Txt kind="label">{t('ask.sources')}</Txt>
      <Across wrap style={styles.sources}>
        {sources.map(({ kind, title, link }) => (
          <Chip key={link} icon={SOURCE_ICONS[kind]} text={title} onPress={() => openLink(link)} />
        ))}
      </Across>
    </Down>
  );
}

function SpeechButton({ turn, speech }) {
  const styles = useStyles();
  const props =
    speech.speakingId === turn.id
      ? { icon: 'stop', title: t('ask.stopReading'), onPress: speech.stopSpeaking }
      : {
          icon: 'volume-high',
          look: 'outline',
          title: t('ask.readAloud'),
          onPress: () => speech.startSpeaking(turn),
        };
  return <Button small style={styles.speechButton} {...props} />;
}

function Answer({ turn, speech }) {
  if (turn.isPending) return <PendingIndicator label={t('ask.thinking')} />;
  if (turn.isRedacted) return <Txt color="supporting">{t('ask.redacted')}</Txt>;
  return (
    <>
      <Txt selectable size={15}>
        {turn.text}
      </Txt>
      {turn.sources.length > 0 && <SourceLinks sources={turn.sources} />}
      {speech && <SpeechButton turn={turn} speech={speech} />}
    </>
  );
}

/** A question and its answer. `speech` is a `useSpeech` result, or null if the member's plan has no voice. */
export default function Turn({ turn, speech }) {
  const styles = useStyles();
  return (
    <Down aria-live="polite">
      <Bubble style={styles.question}>
        <Txt selectable size={15} weight="500" color="onFill">
          {turn.question}
        </Txt>
      </Bubble>
      <Bubble style={styles.answer}>
        <Answer turn={turn} speech={speech} />
      </Bubble>
    </Down>
  );
}

const useStyles = themed((colors) => ({
  bubble: { maxWidth: '82%', gap: 10, paddingHorizontal: 14, paddingVertical: 10, borderRadius: 20 },
  question: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.fill },
  answer: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: tint(colors.fill, 0.35),
    backgroundColor: tint(colors.panel, 0.55),
  },
  sources: { rowGap: 0 },
  speechButton: { alignSelf: 'flex-start', maxWidth: '100%' },
}));
