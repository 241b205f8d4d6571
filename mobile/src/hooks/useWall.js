import { useMemo } from 'react';
import { thumbOf } from '@porchlight/core/media';
import { commentsOn, postWithId, postsFor } from '@porchlight/core/queries/wall';
import { useMe } from './useFamily';
import useLive from './useLive';
import { usePrimedPictures } from './usePicture';

export const POSTS_A_PAGE = 12;
const COMMENTS_A_PAGE = 30;

const picturesOf = (post) =>
  post.mediaIds.flatMap((id) => [id, thumbOf(id)]).map((name) => ({ holder: `posts/${post.id}`, name }));

export function usePosts(kind) {
  const posts = useLive(postsFor(useMe(), kind), { pageSize: POSTS_A_PAGE });
  usePrimedPictures(
    useMemo(() => posts.docs.filter((post) => !post.parcelId).flatMap(picturesOf), [posts.docs]),
  );
  return posts;
}

/** One post. Until its own answer comes, which offline is never, the Wall's copy stands in. */
export function usePost(postId) {
  const own = useLive(postWithId(postId));
  const onWall = usePosts('post').docs.find(({ id }) => id === postId);
  return own.status === 'loading' && onWall ? { ...own, status: 'cached', docs: [onWall], doc: onWall } : own;
}

export const useComments = (postId) => useLive(commentsOn(postId), { pageSize: COMMENTS_A_PAGE });
