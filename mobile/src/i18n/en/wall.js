export default {
  'wall.latest': 'Latest',
  'wall.newPost': 'New post',
  'wall.myProfile': 'Your profile',
  'wall.empty': 'No posts yet – share the first',
  'wall.emptyText': 'A photo or a few words is all it takes.',
  'wall.emptyAction': 'Write a post',

  'compose.publish': 'Share',
  'compose.text': 'Your words',
  'compose.prompt': 'What would you like to tell the family?',
  'compose.camera': 'Take a photo',
  'compose.library': 'Choose from library',
  'compose.addMore': 'Add more',
  'compose.removeFile': 'Remove {{name}}',
  'compose.restored': 'We kept your draft.',
  'compose.discard': 'Discard draft',

  'post.title': 'Post',
  'post.comments_zero': 'Comment',
  'post.comments_one': '{{count}} comment',
  'post.comments_other': '{{count}} comments',
  'post.edited': 'Edited',
  'post.editedByAdmin': 'Edited by an admin',
  'post.options': 'Post options',
  'post.edit': 'Edit post',
  'post.discardEdit': 'Discard changes',
  'post.adminEditNote': 'The post will say that an admin edited it.',
  'post.readMore': 'Read more',
  'post.report': 'Report post',
  'post.remove': 'Delete post',
  'post.removeTitle': 'Delete this post?',
  'post.removeText':
    'Its photos, videos, comments and reactions go with it, for everyone. This cannot be undone.',

  'comment.none': 'No comments yet. Be the first to say something.',
  'comment.earlier': 'Show earlier comments',
  'comment.write': 'Write a comment',
  'comment.send': 'Send comment',
  'comment.options': 'Comment options',
  'comment.edit': 'Edit comment',
  'comment.report': 'Report comment',
  'comment.remove': 'Delete comment',
  'comment.removeTitle': 'Delete this comment?',
  'comment.removeText': 'It will be gone for everyone.',

  'unsent.post': 'A post',
  'unsent.postEdit': 'A change to a post',
  'unsent.comment': 'A comment',
  'unsent.commentEdit': 'A change to a comment',

  'refusal.postAudienceChanged': 'The post was deleted, or who can see it has changed since you wrote this.',
  'refusal.albumAudienceChanged':
    'More people can see this album now, so this was not added. Add it again if you still want to share it.',
  'refusal.audienceChanged':
    'Your household has changed since you wrote this. Copy the text and post it again.',
  'refusal.cannotWiden':
    'Someone else has added to this for its present audience, so it cannot be shown to more people.',
};
