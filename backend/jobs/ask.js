import { queryExpiredAnswers } from '@porchlight/core/queries/ask';
import { createExpiryJob } from '../lib/batches.js';

export default { expiredAnswers: createExpiryJob(queryExpiredAnswers) };
