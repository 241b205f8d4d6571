import { canEditProfile } from '@porchlight/core/tree/access';

export default {
  pattern: /^(persons\/[\w@-]+)$/,
  canRead: (person) => Boolean(person),
  canAdd: (person, member) => Boolean(person) && canEditProfile(member, person),
  uses: async ({ family }, media) => (await family.get(media.holder))?.photoId === media.id,
};
