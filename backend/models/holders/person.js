import { canEditProfile } from '@porchlight/core/tree/access';

export default {
  pattern: /^(persons\/[\w@-]+)$/,
  // Every member can read every person, so a photo can move to another person in a merge without being copied.
  sharedKeyPrefix: 'persons',
  canRead: (person) => Boolean(person),
  canAdd: (person, member) => Boolean(person) && canEditProfile(member, person),
  uses: async ({ family }, media) => (await family.get(media.holder))?.photoId === media.id,
};
