import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { OVERDUE_SECTION, UNDATED_SECTION } from '@porchlight/core/plan/agenda';
import FeedList from '../../components/FeedList';
import Txt from '../../components/Txt';
import { t } from '../../i18n';
import { themed } from '../../theme';
import BirthdayRow from './BirthdayRow';
import EventRow from './EventRow';
import { formatShortDate } from './formatting';
import TaskRow from './TaskRow';

// Selecting a date replaces every row, so the list must not anchor its scroll position to a row.
const SCROLL_ANCHORING = { disabled: true };

const getRowType = (row) => row.type;

function insertSectionHeaders(entries) {
  return entries.flatMap((entry, index) => {
    const { section } = entry;
    const isFirstInSection = section !== entries[index - 1]?.section;
    return isFirstInSection ? [{ id: `header:${section}`, type: 'header', section }, entry] : [entry];
  });
}

function formatSectionTitle(section, now) {
  if (section === OVERDUE_SECTION) return t('agenda.overdue');
  if (section === UNDATED_SECTION) return t('agenda.undated');
  return formatShortDate(section, now);
}

function AgendaRow({ row: { type, section, item }, now }) {
  const styles = useStyles();
  if (type === 'header') {
    const color = section === OVERDUE_SECTION ? 'negative' : 'supporting';
    return (
      <Txt kind="label" role="heading" aria-level={2} color={color} style={styles.header}>
        {formatSectionTitle(section, now)}
      </Txt>
    );
  }
  return (
    <View style={styles.card}>
      {type === 'event' && <EventRow event={item} now={now} />}
      {type === 'task' && <TaskRow task={item} now={now} />}
      {type === 'birthday' && <BirthdayRow birthday={item} />}
    </View>
  );
}

export default function AgendaList({ feed, entries, now, header, empty }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  // With one source failed the list would look complete, so it is replaced by the error state.
  const hasFailed = feed.status === 'failed';
  const rows = useMemo(() => (hasFailed ? [] : insertSectionHeaders(entries)), [entries, hasFailed]);
  return (
    <FeedList
      ref={listRef}
      feed={{ ...feed, docs: rows }}
      getItemType={getRowType}
      renderItem={({ item }) => <AgendaRow row={item} now={now} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListHeaderComponent={header}
      empty={empty}
    />
  );
}

const useStyles = themed((colors) => ({
  header: { paddingHorizontal: 20, paddingTop: 14, paddingBottom: 8 },
  card: {
    marginHorizontal: 16,
    marginBottom: 8,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
}));
