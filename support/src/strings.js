import { TICKET_MESSAGES_MAX, TICKET_TEXT_MAX } from '@porchlight/core/help';

export const STRINGS = {
  appName: 'Porchlight support',
  loading: 'Loading…',
  email: 'Email',
  password: 'Password',
  code: 'Six-digit code',
  codeSent: 'We emailed you a code.',
  signIn: 'Sign in',
  sendCode: 'Email me a code instead',
  signOut: 'Sign out',
  notAgent: 'This account is not a support agent. Ask whoever runs Porchlight to grant the role.',
  queues: 'Queues',
  tickets: 'Questions',
  reports: 'Reports',
  status: { open: 'Open', answered: 'Answered', closed: 'Closed' },
  emptyQueue: 'Nothing in this queue.',
  showMore: 'Show more',
  noSelection: 'Choose something from the queue.',
  deleted: 'This was deleted along with its author’s account.',
  reply: 'Reply',
  sendReply: 'Send reply',
  closeTicket: 'Close question',
  closeReport: 'Close report',
  reportedBy: 'Reported by',
  reportedMember: 'About',
  reportedAt: 'When',
  reference: 'Reference for the operator',
  note: 'Their note',
  showFiles: 'Show the attached files',
  openFile: { image: 'Open photo', video: 'Open video', audio: 'Open voice note', file: 'Download file' },
  targetKind: { post: 'Post', comment: 'Comment', message: 'Message', member: 'Member' },
  reason: {
    harassment: 'Bullying or threats',
    inappropriate: 'Inappropriate content',
    childSafety: 'Child safety',
    spam: 'Scam or spam',
    other: 'Something else',
  },
};

const WRONG_PASSWORD = 'That email and password do not match.';

const MESSAGE_BY_ERROR_CODE = {
  agentOnly: STRINGS.notAgent,
  badAddress: 'Enter your email address first.',
  badEmail: 'That does not look like an email address.',
  codeExpired: 'That code has expired. Ask for a new one.',
  codeIncomplete: 'Enter all six digits.',
  codeLocked: 'Too many wrong tries. Ask for a new code.',
  codeWrong: 'That code is not right.',
  notFound: STRINGS.deleted,
  reportFilesDeleted: 'The files have been deleted since this was reported.',
  notSetUp: 'This is not set up on the Porchlight server yet.',
  required: 'Write a reply first.',
  signInAgain: 'Your session has ended. Sign out and sign in again.',
  ticketFull: `This conversation has reached ${TICKET_MESSAGES_MAX} replies.`,
  tooFast: 'Too many tries. Please wait a while.',
  tooLong: `That is too long. The limit is ${TICKET_TEXT_MAX} characters.`,
  'auth/invalid-credential': WRONG_PASSWORD,
  'auth/user-not-found': WRONG_PASSWORD,
  'auth/wrong-password': WRONG_PASSWORD,
  'permission-denied': 'You no longer have access. Sign out and sign in again.',
};

/** Returns the user-facing message for a server refusal or a Firebase SDK error. */
export const getErrorMessage = (error) =>
  MESSAGE_BY_ERROR_CODE[error.details?.reason ?? error.code] ??
  `That did not work. Check your connection and try again. (${error.code ?? error.message})`;

export const formatDateTime = (timeMs) =>
  new Date(timeMs).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
