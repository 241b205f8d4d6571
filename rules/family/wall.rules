function isPostText(post) {
  return isText(post.text, post.mediaIds.size() > 0 ? 0 : 1, {{wall.POST_TEXT_MAX}});
}

function hasPostMedia(post) {
  return post.kind == 'post'
    ? areOwnMedia(post.mediaIds, 'image|video') && post.mediaIds.size() <= {{wall.POST_MEDIA_MAX}}
    : post.kind == 'spark' && areOwnMedia(post.mediaIds, 'video') && post.mediaIds.size() == 1;
}

function seesPost(postId) {
  return isMember() && canSee(get(here('posts/' + postId)).data);
}

// A comment that was queued for a household must not arrive after the post has been widened.
function hasRequiredAudience(post) {
  return incoming().get('requiredAudienceKey', post.audienceKey) == post.audienceKey;
}

// A post's receipt outlives it, so its id cannot return with a wider audience over the old comments.
function isSpent(postId) {
  return exists(here('members/' + uid() + '/receipts/' + postId));
}

match /posts/{postId} {
  allow read: if isMember() && canSee(resource.data);
  allow create: if may('post') && isOwnId(postId) && !isSpent(postId)
    && hasExactly(['authorId', 'kind', 'text', 'mediaIds', 'audience', 'audienceKey', 'createdAt'])
    && hasOwnAudience(incoming()) && hasPostMedia(incoming()) && isPostText(incoming())
    && incoming().createdAt == request.time;
  allow update: if may('post') && resource.data.authorId == uid() && changesOnly(['text', 'editedAt', 'editedBy'])
    && isPostText(incoming()) && incoming().editedAt == request.time && incoming().editedBy == uid();
  allow delete: if isSelf(resource.data.authorId) && isSpent(postId);
}

match /posts/{postId}/comments/{commentId} {
  allow read: if seesPost(postId);
  allow create: if may('comment') && seesPost(postId) && isOwnId(commentId)
    && incoming().keys().hasOnly(['postId', 'authorId', 'text', 'createdAt', 'requiredAudienceKey'])
    && hasRequiredAudience(get(here('posts/' + postId)).data)
    && incoming().postId == postId && incoming().authorId == uid() && incoming().createdAt == request.time
    && isText(incoming().text, 1, {{wall.COMMENT_TEXT_MAX}});
  allow update: if may('comment') && seesPost(postId) && resource.data.authorId == uid()
    && changesOnly(['text', 'editedAt']) && incoming().editedAt == request.time
    && isText(incoming().text, 1, {{wall.COMMENT_TEXT_MAX}});
  allow delete: if isSelf(resource.data.authorId);
}

match /posts/{postId}/reactions/{memberId} {
  allow read: if seesPost(postId);
  allow create, update: if isSelf(memberId) && seesPost(postId) && hasExactly(['postId', 'memberId', 'emoji'])
    && incoming().postId == postId && incoming().memberId == uid() && incoming().emoji in {{wall.REACTION_EMOJI}};
  allow delete: if isSelf(memberId);
}
