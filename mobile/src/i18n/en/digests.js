export default {
  'refusal.aiBusy': 'The AI is busy right now. Please try again in a minute.',
  'refusal.aiEmpty': 'The AI gave no answer. Please try again.',
  'refusal.aiTimeout': 'The AI took too long to answer. Please try again.',
  'refusal.aiUnavailable': 'The AI could not be reached. Please try again later.',
  'refusal.notSetUp_ai': 'The AI is not set up on your Porchlight server yet.',
};
