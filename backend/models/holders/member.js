export default {
  pattern: /^(members\/[\w-]+)$/,
  canRead: (pictured) => Boolean(pictured),
  canAdd: (pictured, member) => pictured?.id === member.id,
  uses: async ({ family }, media) => (await family.get(media.holder))?.photoId === media.id,
};
