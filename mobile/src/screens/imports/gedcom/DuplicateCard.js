import { wordLifeDate } from '@porchlight/core/lifeDate';
import ChipGroup from '../../../components/ChipGroup';
import { Across, Down } from '../../../components/Layout';
import Pill from '../../../components/Pill';
import Txt from '../../../components/Txt';
import { t } from '../../../i18n';
import { themed } from '../../../theme';

const formatEvent = (date, place) => [wordLifeDate(date), place].filter(Boolean).join(', ');

const FORMATTERS_BY_FACT = {
  born: (person) => formatEvent(person.birthDate, person.birthPlace),
  died: (person) =>
    formatEvent(person.deathDate, person.deathPlace) || (person.deceased ? t('person.hasDied') : ''),
  parents: (person) => person.parents.join(', '),
  spouses: (person) => person.spouses.join(', '),
  children: (person) => person.children.join(', '),
};

function Columns({ values, ...textProps }) {
  const styles = useStyles();
  return (
    <Across gap={16} style={styles.columns}>
      {values.map((value, index) => (
        <Txt key={index} {...textProps} style={styles.column}>
          {value || t('duplicates.noValue')}
        </Txt>
      ))}
    </Across>
  );
}

function Comparison({ person, candidate, isMerged, onChange }) {
  const styles = useStyles();
  const facts = Object.entries(FORMATTERS_BY_FACT)
    .map(([name, formatFact]) => ({ name, values: [formatFact(person), formatFact(candidate)] }))
    .filter(({ values }) => values.some(Boolean));
  const options = [
    { value: false, text: t('duplicates.keep') },
    { value: true, text: t('duplicates.merge'), icon: 'git-merge' },
  ];

  return (
    <Down gap={8} style={[styles.card, isMerged && styles.merged]}>
      <Across>
        <Pill
          color={candidate.confidence === 'likely' ? 'positive' : 'amber'}
          text={t(`duplicates.${candidate.confidence}`)}
        />
      </Across>
      <Down gap={2}>
        <Columns kind="label" values={[t('duplicates.incoming'), t(`duplicates.where.${candidate.where}`)]} />
        <Columns kind="row" values={[person.name, candidate.name]} />
      </Down>
      {facts.map(({ name, values }) => (
        <Down key={name} gap={0} style={styles.fact}>
          <Txt kind="caption">{t(`duplicates.fact.${name}`)}</Txt>
          <Columns size={13} values={values} />
        </Down>
      ))}
      <ChipGroup
        label={t('duplicates.question', { name: person.name })}
        options={options}
        value={isMerged}
        onChange={(shouldMerge) => shouldMerge !== isMerged && onChange(shouldMerge ? candidate : null)}
      />
    </Down>
  );
}

/** Compares a person of the file with each candidate. `onChange` receives the candidate to merge into, or null. */
export default function DuplicateCard({ duplicate: { person, candidates }, mergeTarget, onChange }) {
  const styles = useStyles();
  return (
    <Down style={styles.group}>
      {candidates.map((candidate, index) => (
        <Comparison
          key={index}
          person={person}
          candidate={candidate}
          isMerged={candidate === mergeTarget}
          onChange={onChange}
        />
      ))}
    </Down>
  );
}

const useStyles = themed((colors) => ({
  group: { paddingHorizontal: 16, paddingBottom: 12 },
  card: {
    padding: 16,
    paddingBottom: 10,
    borderRadius: 18,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  merged: { borderColor: colors.violet },
  columns: { alignItems: 'flex-start' },
  column: { flex: 1 },
  fact: { paddingTop: 8, borderTopWidth: 1, borderColor: colors.hairline },
}));
