import { DAY, SECOND } from '../time.js';

export const QUESTION_MAX = 1000;
export const ANSWER_MAX = 2000;
export const FACTS_LENGTH_MAX = 13_000;
export const HISTORY_TURNS_MAX = 3;
/** Upper bound, in characters, of the instructions, history, facts and question of one AI request. */
export const REQUEST_LENGTH_MAX = 24_000;

/** The number of documents of each kind that one question reads. */
export const SOURCE_LIMITS = { posts: 20, sparks: 5, events: 100, tasks: 100 };

/** AI requests per member in 24 hours. */
export const DAILY_LIMITS = { question: 50, transcription: 50, suggestion: 50 };

export const CONVERSATION_RETENTION_MS = 30 * DAY;

export const RECORDING_SECONDS_MAX = 60;
export const RECORDING_MAX_MS = RECORDING_SECONDS_MAX * SECOND;
// Twice the size of the longest recording at the recorder's 64 kbit/s.
export const RECORDING_BYTES_MAX = 1_000_000;
