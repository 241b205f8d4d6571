import { intlFormat } from 'date-fns/intlFormat';
import { View } from 'react-native';
import { formatHeadline, formatSectionHeading } from '@porchlight/core/digest';
import { Across, Down } from '../../components/Layout';
import MediaThumbnail from '../../components/MediaThumbnail';
import Pill from '../../components/Pill';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import useNow from '../../hooks/useNow';
import { t } from '../../i18n';
import { PILL, themed, tint } from '../../theme';
import { dayName } from '../../utils/dates';

const PERIOD_START_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' };

const findCoverItem = (sections) =>
  sections.find(({ kind }) => kind === 'posts')?.items.find(({ mediaId }) => mediaId);

function HeadingList({ sections }) {
  const styles = useStyles();
  return (
    <Down gap={4} role="list">
      {sections.map((section) => (
        <Across key={section.kind} role="listitem">
          <View style={styles.bullet} />
          <Txt size={15} style={styles.shrink}>
            {formatSectionHeading(section)}
          </Txt>
        </Across>
      ))}
    </Down>
  );
}

/** A digest's card: its first picture, its period, and the AI's text or the list of counts. `onPress` is optional. */
export default function DigestSummary({ digest, onPress }) {
  const styles = useStyles();
  const now = useNow();
  const { aiWritten, body, sections, periodStart, periodEnd } = digest;
  const coverItem = findCoverItem(sections);
  const title = dayName(periodEnd, now);
  const periodText = t('digest.since', { time: intlFormat(periodStart, PERIOD_START_FORMAT) });

  const card = (
    <View style={styles.card}>
      {coverItem && (
        <MediaThumbnail holder={coverItem.sourcePath} mediaId={coverItem.mediaId} style={styles.cover} />
      )}
      <Down style={styles.content}>
        <Down gap={2}>
          <Across wrap style={styles.titleRow}>
            <Txt size={17} weight="700" color="heading">
              {title}
            </Txt>
            {aiWritten && <Pill icon="sparkles" color="pink" text={t('digest.aiWritten')} />}
          </Across>
          <Txt kind="caption">{periodText}</Txt>
        </Down>
        {aiWritten ? <Txt size={15}>{body}</Txt> : <HeadingList sections={sections} />}
      </Down>
    </View>
  );
  if (!onPress) return card;

  const labelParts = aiWritten
    ? [title, t('digest.aiWritten'), periodText, body]
    : [title, periodText, formatHeadline(sections)];
  return (
    <Tap label={labelParts.join(', ')} onPress={onPress}>
      {card}
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: 18,
    borderWidth: 1,
    borderColor: tint(colors.fill, 0.3),
    backgroundColor: tint(colors.fill, 0.1),
  },
  cover: { height: 180 },
  content: { padding: 16 },
  titleRow: { justifyContent: 'space-between' },
  bullet: { width: 6, height: 6, borderRadius: PILL, backgroundColor: colors.violet },
  shrink: { flexShrink: 1 },
}));
