import { refuseUnless } from '@porchlight/core/refusal';
import { personOf } from '@porchlight/core/tree';

const applyChanges = (records, changes) => [
  ...records.filter(({ id }) => !changes.has(id)),
  ...[...changes.values()].filter(Boolean),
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

  /** Returns every person; unchanged ones as summaries. */
  listPersons() {
    return applyChanges(this.snapshot.persons, this.personChanges);
  }

  listRelations() {
    return applyChanges(this.snapshot.relations, this.relationChanges);
  }

  listRelationsByPerson(personId) {
    return this.listRelations().filter(
      ({ fromPersonId, toPersonId }) => fromPersonId === personId || toPersonId === personId,
    );
  }

  listParentRelations(childId) {
    return this.listRelations().filter(({ type, toPersonId }) => type === 'parent' && toPersonId === childId);
  }

  findPersonIdByMember(memberId) {
    return this.listPersons().find((person) => person.memberId === memberId)?.id ?? null;
  }

  hasPerson(personId) {
    if (this.personChanges.has(personId)) return this.personChanges.get(personId) !== null;
    return personOf(this.snapshot.tree, personId) !== null;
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
    return this.listRelations().find(({ id }) => id === relationId) ?? null;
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
