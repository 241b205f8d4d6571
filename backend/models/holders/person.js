import { can } from '@porchlight/core/permissions';

export default {
  pattern: /^(persons\/[\w@-]+)$/,
  canRead: (person) => Boolean(person),
  canAdd: (person, member) => Boolean(person) && (person.memberId === member.id || can(member, 'editTree')),
  uses: async ({ family }, media) => (await family.get(media.holder))?.photoId === media.id,
};
