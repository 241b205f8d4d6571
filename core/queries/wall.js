import { visibleTo } from './parts/filters.js';

export const postsFor = (member, kind) => ({
  from: 'posts',
  where: [['kind', '==', kind], visibleTo(member)],
  orderBy: [['createdAt', 'desc']],
});

export const postWithId = (id) => ({ doc: `posts/${id}` });

export const commentsOn = (postId) => ({
  from: `posts/${postId}/comments`,
  orderBy: [['createdAt', 'desc']],
});

export const commentByAnother = (post) => ({
  from: `posts/${post.id}/comments`,
  where: [['authorId', '!=', post.authorId]],
  limit: 1,
});
