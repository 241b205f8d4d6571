export default {
  'ask.title': 'Ask',
  'ask.open': 'Ask the AI',
  'ask.pill': 'AI',
  'ask.moreSection': 'With the AI',
  'ask.privacyText':
    'Sends your questions to the AI, with posts, plans and the tree as you see them. Never chats or locations.',

  'ask.consent.title': 'Before you ask',
  'ask.consent.text':
    'Answers are written by an AI on a server chosen by whoever runs your Porchlight. You can turn this off at any time in Settings, under Privacy.',
  'ask.consent.sent': 'What is sent',
  'ask.consent.sentText':
    'Your question, typed or spoken, and the last few answers. Recent posts, events and tasks that you can already see. Names, dates and relationships from the tree.',
  'ask.consent.neverSent': 'What is never sent',
  'ask.consent.neverSentText':
    'Chats, locations, photos, or anything that is not shared with you. The AI cannot change anything.',
  'ask.consent.kept': 'What is kept',
  'ask.consent.keptText':
    'Your conversations, for 30 days and for you alone. Recordings are not kept. You can ask {{limit}} questions a day.',
  'ask.consent.agree': 'I agree',
  'ask.consent.decline': 'Not now',

  'ask.introTitle': 'Ask about your family',
  'ask.introText': 'Catch up on the news, check a plan, or find out how you are related to someone.',
  'ask.prompt.missed': 'What did I miss?',
  'ask.prompt.upcoming': 'What is coming up?',
  'ask.prompt.birthday': 'Whose birthday is next?',
  'ask.prompt.relatives': 'Who are my closest relatives?',
  'ask.question': 'Your question',
  'ask.send': 'Send question',
  'ask.thinking': 'The AI is thinking',
  'ask.sources': 'Sources',
  'ask.redacted':
    'This answer was cleared, because something it drew on is no longer shared with you. You can ask again.',
  'ask.disclaimer': 'The AI can be wrong. Check its sources.',
  'ask.showEarlier': 'Show earlier questions',

  'ask.record': 'Ask by voice',
  'ask.voiceText': 'Say your question instead of typing it, and hear the answer read aloud.',
  'ask.transcribing': 'Writing that down',
  'ask.readAloud': 'Read aloud',
  'ask.stopReading': 'Stop reading',

  'ask.newConversation': 'New conversation',
  'ask.history': 'History',
  'ask.historyEmpty': 'Nothing yet. Your conversations stay here for 30 days, and only you can see them.',
  'ask.deleteLabel': 'Delete “{{question}}”',
  'ask.deleteTitle': 'Delete this conversation?',
  'ask.deleteText': 'Its questions and answers will be gone for good.',
  'ask.report': 'Tell us about a bad answer',

  'refusal.aiDailyLimit_one': 'You have used today’s {{limit}} turns with the AI. Try again in an hour.',
  'refusal.aiDailyLimit_other':
    'You have used today’s {{limit}} turns with the AI. Try again in {{count}} hours.',
  'refusal.aiPlanRequired':
    'The AI comes with Plus and Ultra, for everyone in the household that has the plan.',
  'refusal.askConsentRequired': 'Please agree to what is sent to the AI before you ask.',
  'refusal.speechFailed': 'This device could not read the answer aloud.',
  'refusal.voicePlanRequired': 'Asking by voice comes with Ultra.',
  'refusal.voiceSilent':
    'We could not hear a question. Speak a little closer to the microphone and try again.',
  'refusal.voiceTooLong': 'That recording was too long. Please ask in under {{limit}} seconds.',
};
