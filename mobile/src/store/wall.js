import { audienceKeyFor, getRequiredAudienceKey } from '@porchlight/core/audience';
import { refuseUnless } from '@porchlight/core/refusal';
import { SERVER_TIME } from '@porchlight/core/stored';
import { checkedText } from '@porchlight/core/text';
import { COMMENT_TEXT_MAX, POST_TEXT_MAX } from '@porchlight/core/wall';
import { t } from '../i18n';
import { newId } from '../utils/ids';
import { act, asMe, send } from './act';

export const publishPost = asMe((me, { kind = 'post', audience, attachments, ...draft }) => {
  const text = checkedText(draft.text, POST_TEXT_MAX, attachments.length > 0);
  const audienceKey = audienceKeyFor(audience, me);
  refuseUnless(audienceKey, 'noHousehold');
  const id = newId(me.id);
  const path = `posts/${id}`;
  const mediaIds = attachments.map((file) => file.id);
  return send({
    // The receipt takes the post's id, which the rules then never allow again.
    id,
    lane: 'posts',
    permission: 'post',
    deniedReason: 'audienceChanged',
    about: { what: t('unsent.post'), text },
    files: attachments.map((file) => ({ ...file, holder: path })),
    writes: [
      { path, set: { authorId: me.id, kind, text, mediaIds, audience, audienceKey, createdAt: SERVER_TIME } },
    ],
  });
});

export const editPost = asMe((me, post, typed) => {
  const text = checkedText(typed, POST_TEXT_MAX, post.mediaIds.length > 0);
  if (post.authorId !== me.id) return act('post.editAsAdmin', { postId: post.id, text });
  const path = `posts/${post.id}`;
  const writes = [{ path, update: { text, editedAt: SERVER_TIME, editedBy: me.id } }];
  return send({ lane: path, permission: 'post', about: { what: t('unsent.postEdit'), text }, writes });
});

export const setPostAudience = (post, audience) => act('post.setAudience', { postId: post.id, audience });

export const removePost = asMe((me, post) => {
  if (post.authorId !== me.id) return act('post.removeAsAdmin', { postId: post.id });
  const path = `posts/${post.id}`;
  return send({ lane: path, about: { what: t('unsent.removal') }, writes: [{ path, remove: true }] });
});

/** Gives a reaction, or with null takes it back. */
export const reactToPost = asMe((me, postId, emoji) => {
  const post = `posts/${postId}`;
  const change = emoji ? { set: { postId, memberId: me.id, emoji } } : { remove: true };
  return send({
    lane: post,
    deniedReason: 'notFound',
    writes: [{ path: `${post}/reactions/${me.id}`, ...change }],
    shows: [{ path: post, update: { reactions: { [me.id]: emoji } } }],
  });
});

export const addComment = asMe((me, post, typedText) => {
  const postId = post.id;
  const text = checkedText(typedText, COMMENT_TEXT_MAX);
  const comment = { postId, authorId: me.id, text, createdAt: SERVER_TIME };
  const requiredAudienceKey = getRequiredAudienceKey(post, me);
  if (requiredAudienceKey) comment.requiredAudienceKey = requiredAudienceKey;
  const path = `posts/${postId}/comments/${newId(me.id)}`;
  return send({
    lane: `posts/${postId}`,
    permission: 'comment',
    deniedReason: requiredAudienceKey ? 'postAudienceChanged' : 'notFound',
    about: { what: t('unsent.comment'), text },
    writes: [{ path, set: comment }],
  });
});

export function editComment({ id, postId }, typedText) {
  const text = checkedText(typedText, COMMENT_TEXT_MAX);
  return send({
    lane: `posts/${postId}`,
    permission: 'comment',
    deniedReason: 'notFound',
    about: { what: t('unsent.commentEdit'), text },
    writes: [{ path: `posts/${postId}/comments/${id}`, update: { text, editedAt: SERVER_TIME } }],
  });
}

export const removeComment = asMe((me, { id, postId, authorId }) => {
  if (authorId !== me.id) return act('comment.removeAsAdmin', { postId, commentId: id });
  const writes = [{ path: `posts/${postId}/comments/${id}`, remove: true }];
  return send({ lane: `posts/${postId}`, about: { what: t('unsent.removal') }, writes });
});
