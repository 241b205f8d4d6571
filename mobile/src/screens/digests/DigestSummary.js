import { View } from 'react-native';
import { formatSectionHeading } from '@porchlight/core/digest';
import { Across, Down } from '../../components/Layout';
import MediaThumbnail from '../../components/MediaThumbnail';
import Pill from '../../components/Pill';
import Txt from '../../components/Txt';
import useNow from '../../hooks/useNow';
import { t } from '../../i18n';
import { PILL, themed, tint } from '../../theme';
import { clockTime, dayName } from '../../utils/dates';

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

/** A digest's card: its first picture, its period, and the AI's text or the list of counts. */
export default function DigestSummary({ digest, numberOfLines }) {
  const styles = useStyles();
  const now = useNow();
  const { aiWritten, body, sections, periodStart, periodEnd } = digest;
  const coverItem = findCoverItem(sections);
  return (
    <View style={styles.card}>
      {coverItem && (
        <MediaThumbnail holder={coverItem.sourcePath} mediaId={coverItem.mediaId} style={styles.cover} />
      )}
      <Down style={styles.content}>
        <Down gap={2}>
          <Across wrap style={styles.titleRow}>
            <Txt size={17} weight="700" color="heading">
              {dayName(periodEnd, now)}
            </Txt>
            {aiWritten && <Pill icon="sparkles" color="pink" text={t('digest.aiWritten')} />}
          </Across>
          <Txt kind="caption">
            {t('digest.since', { day: dayName(periodStart, now), time: clockTime(periodStart) })}
          </Txt>
        </Down>
        {aiWritten ? (
          <Txt size={15} numberOfLines={numberOfLines}>
            {body}
          </Txt>
        ) : (
          <HeadingList sections={sections} />
        )}
      </Down>
    </View>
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
