export default {
  'digests.title': 'Digests',
  'digests.empty': 'Nothing to catch up on yet',
  'digests.emptyText':
    'In the morning, what you missed is gathered here in one read. On quiet days, nothing is sent.',
  'digests.emptyAction': 'Choose how often',

  'digest.title': 'Your digest',
  'digest.since': 'Since {{time}}',
  'digest.more': 'And {{count}} more',
  'digest.aiWritten': 'Written by AI',
  'digest.aiDisclaimer': 'The AI can make mistakes, and it never sees your chats. The full list is below.',

  'digestSettings.title': 'Digest settings',
  'digestSettings.frequency': 'How often',
  'digestSettings.daily': 'Daily',
  'digestSettings.dailyText': 'Every morning at {{time}}, your time',
  'digestSettings.weekly': 'Weekly',
  'digestSettings.weeklyText': 'Sunday mornings at {{time}}, your time',
  'digestSettings.delivery': 'Where it goes',
  'digestSettings.email': 'Also send it by email',
  'digestSettings.noEmail': 'Not available, because you sign in with a phone number.',
  'digestSettings.writing': 'Who writes it',
  'digestSettings.ai': 'Let the AI write my digest',
  'digestSettings.aiText': 'With this off, you get a plain list.',
  'digestSettings.needsPlan':
    'The AI comes with Plus or Ultra for your household. Until then, your digest is a plain list.',
  'digestSettings.aiPrivacy':
    'If you turn this on, the AI on your Porchlight server reads the names, the first lines of posts, and the events and tasks in your digest. Chats and locations never go to it.',

  'refusal.aiBusy': 'The AI is busy right now. Please try again in a minute.',
  'refusal.aiEmpty': 'The AI gave no answer. Please try again.',
  'refusal.aiTimeout': 'The AI took too long to answer. Please try again.',
  'refusal.aiUnavailable': 'The AI could not be reached. Please try again later.',
  'refusal.notSetUp_ai': 'The AI is not set up on your Porchlight server yet.',
};
