import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadImportPreview, startImport } from '../store/imports';
import useDraft from './useDraft';
import useTask from './useTask';
import useThunkResult from './useThunkResult';

const EMPTY_DRAFT = { importId: null, candidateKeys: {} };

const getCandidateKey = ({ where, id }) => `${where} ${id}`;

/** The preview of an import, and the admin's merge decisions, which persist across reloads. Nobody merges by default. */
export default function useGedcomReview(importId) {
  const dispatch = useDispatch();
  const [codePage, setCodePage] = useState(null);
  const preview = useThunkResult(useMemo(() => loadImportPreview(importId, codePage), [codePage, importId]));
  const { draft, change, clear } = useDraft('gedcomReview', EMPTY_DRAFT);

  const duplicates = preview.data?.duplicates ?? [];
  const candidateKeys = draft.importId === importId ? draft.candidateKeys : {};

  /** Returns the candidate that the duplicate's person merges into, or null. */
  const getMergeTarget = ({ person, candidates }) =>
    candidates.find((candidate) => getCandidateKey(candidate) === candidateKeys[person.id]) ?? null;

  /** Saves `decisions`, each `[person, candidate]`. A null candidate keeps the person separate. */
  function saveDecisions(decisions) {
    const entries = decisions.map(([person, candidate]) => [
      person.id,
      candidate && getCandidateKey(candidate),
    ]);
    change({ importId, candidateKeys: { ...candidateKeys, ...Object.fromEntries(entries) } });
  }

  const undecidedLikely = duplicates.filter(
    ({ person, candidates }) => !(person.id in candidateKeys) && candidates[0].confidence === 'likely',
  );
  const merges = duplicates.flatMap((duplicate) => {
    const target = getMergeTarget(duplicate);
    return target ? [{ personId: duplicate.person.id, otherId: target.id, where: target.where }] : [];
  });

  const start = useTask(
    async () => {
      await dispatch(startImport(importId, merges));
      await clear();
    },
    { inline: true },
  );

  return {
    preview,
    setCodePage,
    mergeCount: merges.length,
    undecidedLikelyCount: undecidedLikely.length,
    getMergeTarget,
    setMergeTarget: (person, candidate) => saveDecisions([[person, candidate]]),
    mergeAllLikely: () =>
      saveDecisions(undecidedLikely.map(({ person, candidates }) => [person, candidates[0]])),
    resetMerges: clear,
    start,
  };
}
