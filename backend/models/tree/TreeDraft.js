import { refuseUnless } from '@porchlight/core/refusal';

/** Returns the records that satisfy `isMatch` after `changes` are applied to `records`. */
const applyChanges = (records, changes, isMatch = () => true) => [
  ...records.filter((record) => isMatch(record) && !changes.has(record.id)),
  ...[...changes.values()].filter((record) => record !== null && isMatch(record)),
];

/** The uncommitted changes of one transaction, over a `loadTree` snapshot. Reads include those changes. */
export default class TreeDraft {
  /** Each maps an id to the new document, or to null for a deletion. */
  personChanges = new Map();
  relationChanges = new Map();
  /** The stored documents of the persons that were read, by id. */
  storedPersons = new Map();

  constructor(family, tx, snapshot) {
    this.family = family;
    this.tx = tx;
    this.snapshot = snapshot;
  }

  /** Returns the persons that satisfy the optional `isMatch`; unchanged ones as summaries. */
  listPersons(isMatch) {
    return applyChanges(this.snapshot.persons, this.personChanges, isMatch);
  }

  listRelations(isMatch) {
    return applyChanges(this.snapshot.relations, this.relationChanges, isMatch);
  }

  listRelationsByPerson(personId) {
    return this.listRelations(
      ({ fromPersonId, toPersonId }) => fromPersonId === personId || toPersonId === personId,
    );
  }

  listParentRelations(childId) {
    return this.listRelations(({ type, toPersonId }) => type === 'parent' && toPersonId === childId);
  }

  listBirthParentIds(childId) {
    const birthRelations = this.listParentRelations(childId).filter(({ kind }) => kind === 'birth');
    return birthRelations.map(({ fromPersonId }) => fromPersonId);
  }

  findPersonIdByMember(memberId) {
    return this.listPersons((person) => person.memberId === memberId)[0]?.id ?? null;
  }

  hasPerson(personId) {
    if (this.personChanges.has(personId)) return this.personChanges.get(personId) !== null;
    return this.snapshot.persons.some(({ id }) => id === personId);
  }

  /** Returns the full document. Refuses with `personGone` if `personId` is not in the tree. */
  async getPerson(personId) {
    refuseUnless(this.hasPerson(personId), 'personGone');
    if (this.personChanges.has(personId)) return this.personChanges.get(personId);
    if (!this.storedPersons.has(personId)) {
      this.storedPersons.set(personId, await this.family.get(`persons/${personId}`, this.tx));
    }
    return this.storedPersons.get(personId);
  }

  /** Returns the new person's id, which is generated unless `fields` has one. */
  createPerson(fields) {
    const id = fields.id ?? this.family.newId();
    this.personChanges.set(id, { ...fields, id });
    return id;
  }

  async updatePerson(personId, fields) {
    this.personChanges.set(personId, { ...(await this.getPerson(personId)), ...fields });
  }

  /** Deletes the person and their relations. */
  async deletePerson(personId) {
    await this.getPerson(personId);
    for (const { id } of this.listRelationsByPerson(personId)) this.deleteRelation(id);
    this.personChanges.set(personId, null);
  }

  findRelation(relationId) {
    return this.listRelations(({ id }) => id === relationId)[0] ?? null;
  }

  /** Returns true if a relation of `type` joins the two persons. A spouse relation has no direction. */
  hasRelation({ type, fromPersonId, toPersonId }) {
    return this.listRelationsByPerson(fromPersonId).some(
      (relation) =>
        relation.type === type &&
        (relation.toPersonId === toPersonId || (type === 'spouse' && relation.fromPersonId === toPersonId)),
    );
  }

  /** Creates a relation, or replaces the one with the given `id`. */
  setRelation({ id = this.family.newId(), type, kind, fromPersonId, toPersonId }) {
    this.relationChanges.set(id, { id, type, kind, fromPersonId, toPersonId });
  }

  deleteRelation(relationId) {
    this.relationChanges.set(relationId, null);
  }
}
