import useDraft from './useDraft';

const EMPTY_DRAFT = { pastedText: '', importId: null, groupName: null, rows: null, isStartingFamily: false };

/** The group import in progress on this device. `rows` is null until a list has been read. */
export default function useGroupDraft() {
  return useDraft('groupImport', EMPTY_DRAFT);
}
