import { useMemo } from 'react';
import { indexPersonsByName, reviewInvitees } from '@porchlight/core/groups/review';
import { deviceRegion } from '../store/entry';
import { useMembers } from './useFamily';

/** The reviewed rows of a `useGroupDraft` result, checked against the family's members and its loaded `tree`. */
export default function useGroupReview({ draft: { rows }, change }, tree) {
  const members = useMembers();
  const personsByName = useMemo(() => indexPersonsByName(tree.persons), [tree]);
  const invitees = useMemo(
    () => reviewInvitees(rows, { members, personsByName, region: deviceRegion() }),
    [members, personsByName, rows],
  );

  return {
    invitees,
    personsByName,
    selectedInvitees: invitees.filter(({ isSelected }) => isSelected),
    // Rows are deselected and never removed, so their count is an unused id.
    addRow: (fields) => change({ rows: [{ ...fields, id: String(rows.length), isSelected: true }, ...rows] }),
    updateRow: (id, fields) =>
      change({ rows: rows.map((row) => (row.id === id ? { ...row, ...fields } : row)) }),
    selectAll: (isSelected) => change({ rows: rows.map((row) => ({ ...row, isSelected })) }),
  };
}
