export default {
  'stories.title': 'Stories',
  'stories.requests': 'Asked of you',
  'stories.own': 'Written by you',
  'stories.showMore': 'Show more',
  'stories.empty': 'No stories yet',
  'stories.emptyText':
    'Stories that you write, and requests to write about you, gather here. Each starts from a relative’s profile.',
  'stories.choose': 'Choose a relative',
  'stories.upgrade': 'Writing stories comes with Plus and Ultra. Reading them is free.',
  'stories.answer.pending': 'Waiting for your answer',
  'stories.answer.granted': 'You said yes',
  'stories.answer.declined': 'You said no',
  'stories.privacy': 'Stories about you',
  'stories.privacyText': 'Nobody can publish your story, or write it with the AI, unless you say yes.',

  'story.title': 'Story',
  'story.beta': 'Beta',
  'story.write': 'Write story',
  'story.untitled': 'The story of {{name}}',
  'story.byline': 'By {{name}}',
  'story.publishedBy': 'Published by {{name}}',
  'story.draftStatus.pending': 'Your draft, waiting for consent',
  'story.draftStatus.granted': 'Your draft',
  'story.draftStatus.declined': 'Your draft, locked because the answer was no',

  'story.new.title': 'Consent comes first',
  'story.new.member':
    'We will tell {{name}} that you are asking and what the AI would see. The AI helper and publishing unlock when {{name}} says yes.',
  'story.new.self':
    'This is your own story, so the consent is yours to give. You can withdraw it at any time.',
  'story.new.deceased':
    'We will ask a close relative of {{name}} here in Porchlight, and the story will name who said yes. That cannot be you, or whoever entered the death.',
  'story.new.notInvited':
    '{{name}} needs to join your family here first, and then say yes on their own device.',
  'story.new.invite': 'Invite {{name}}',
  'story.new.askAdmin': 'A family admin can send the invitation.',
  'story.new.request': 'Ask for consent',
  'story.new.start': 'Agree and start writing',

  'story.disclosure.title': 'What the AI will see',
  'story.disclosure.profile': 'The profile in the tree',
  'story.disclosure.profileText':
    'The name, dates, places and notes, and the names of parents, partners, brothers, sisters and children.',
  'story.disclosure.draft': 'The draft',
  'story.disclosure.draftText': 'What the author has written so far, when they ask for a suggestion.',
  'story.disclosure.excluded': 'Nothing else',
  'story.disclosure.excludedText': 'No chats, posts, photos or locations.',

  'story.consent.title': 'Consent',
  'story.consent.requestSelf': '{{authorName}} would like to write your story',
  'story.consent.requestRelative': '{{authorName}} would like to write the story of {{personName}}',
  'story.consent.selfText':
    'If you say yes, they can write it with help from the AI and publish it on your profile, for the whole family to read.',
  'story.consent.relativeText':
    'You are asked as a close relative. If you say yes, they can write it with help from the AI and publish it for the whole family, and it will say that you agreed.',
  'story.consent.grant': 'Yes, I agree',
  'story.consent.decline': 'No, thank you',
  'story.consent.answered.granted': 'You said yes on {{time}}.',
  'story.consent.answered.declined':
    'You said no on {{time}}. Nobody can write this story unless you change your mind.',
  'story.consent.changeHint':
    'A no applies to every author. You can change your answer at any time in More, under Stories.',
  'story.consent.withdraw': 'Withdraw consent',
  'story.consent.withdrawTitle': 'Withdraw your consent?',
  'story.consent.withdrawText':
    'Every story about {{name}} comes off the profile at once, and nobody can write one until you say yes again.',
  'story.consent.withdrawConfirm': 'Withdraw',

  'story.pendingText':
    'Waiting for {{name}} to answer. Meanwhile, you can jot down notes that only you can see.',
  'story.grantedText': '{{name}} said yes on {{time}}.',
  'story.declinedText':
    'The answer is no, so this story cannot be written or shared. Your words so far are kept for you alone.',
  'story.repeatRequest': 'Ask again',
  'story.requestRepeated': 'Your request is waiting. They get one reminder a day at most.',
  'story.planRequired': 'Your draft is safe. The AI helper and publishing come with Plus and Ultra.',
  'story.titleLabel': 'Title',
  'story.textLabel': 'Your words',
  'story.textPlaceholder': 'Start with something you remember…',
  'story.saved': 'Saved. Only you can see this draft.',
  'story.savedOnDevice': 'Saved on this device. Only you can see this draft.',
  'story.unsentDraft': 'A story draft',
  'story.conflict.title': 'You wrote on two devices at once. This is the other version.',
  'story.conflict.keep': 'Add it to my draft',
  'story.conflict.discard': 'Let it go',
  'story.publish': 'Publish',
  'story.publishHint': 'The whole family will be able to read it on the profile of {{name}}.',
  'story.publishedToast': 'Your story is published',
  'story.delete': 'Delete story',
  'story.deleteTitle': 'Delete this story?',
  'story.deleteText': 'Everything that you wrote here will be gone for good.',

  'story.helper.title': 'AI helper',
  'story.helper.locked': 'Locked until consent is given.',
  'story.helper.kindLabel': 'Kind of help',
  'story.helper.kind.questions': 'Questions to ask',
  'story.helper.kind.opening': 'An opening',
  'story.helper.kind.continue': 'Continue',
  'story.helper.kind.polish': 'Polish',
  'story.helper.hint.questions': 'Ideas for what to ask the family next.',
  'story.helper.hint.opening': 'A first paragraph, from the facts in the tree.',
  'story.helper.hint.continue': 'A paragraph that picks up where you stopped.',
  'story.helper.hint.polish':
    'A smoother version of your last paragraph. It goes below yours, which stays as it is.',
  'story.helper.suggest': 'Suggest',
  'story.helper.accept': 'Add it',

  'story.consentedBy': 'Shared with the consent of {{name}}',
  'story.reviewConsent': 'Change my answer',
  'story.report': 'Report the author',
  'story.edit': 'Edit or take down',
  'story.editTitle': 'Make it a draft again?',
  'story.editText':
    'It comes off the profile, and only you can see it until you publish it again. Publishing needs Plus or Ultra.',
  'story.editConfirm': 'Back to draft',

  'refusal.storyConflict':
    'This draft was also changed on another device. Look over both versions, then publish.',
  'refusal.storyConsentPending': 'This unlocks once your relative says yes.',
  'refusal.storyDeclined': 'The answer was no, so nobody can write about this person unless that changes.',
  'refusal.storyEmpty': 'Write a few words of your own first.',
  'refusal.storyFormerMember':
    'They are no longer in your family here, and nobody else can say yes for them.',
  'refusal.storyInviteFirst':
    'They need to join your family here first, so that they can answer for themselves.',
  'refusal.storyNamesake':
    'A member has the same name, and nobody can say yes for a member. If they are different people, both profiles need a year of birth.',
  'refusal.storyNoConsenter':
    'There is nobody here to ask yet. Invite a close relative of theirs, other than you and whoever entered the death.',
  'refusal.storyPublished': 'This story has been published. Make it a draft again to change it.',
  'refusal.storySharedProfile':
    'This profile has belonged to more than one member, so neither can say yes for it.',
  'refusal.storyUnavailable': 'You cannot ask for this story right now.',
  'refusal.tooManyStories': 'You have reached the limit of {{limit}} stories.',
};
