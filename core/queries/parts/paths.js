/** The full path of a catalogue entry's document or collection. Its scope is one family unless it says `root`. */
export function fullPath({ scope, doc, from }, familyId) {
  const path = doc ?? from;
  if (scope === 'root') return path;
  if (!familyId) throw new Error(`"${path}" belongs to a family, and none was given.`);
  return ['families', familyId, path].filter(Boolean).join('/');
}
