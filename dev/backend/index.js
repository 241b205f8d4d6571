import { createBackend } from '../../backend/app.js';
import { createStandIns } from './standIns.js';

export const porchlight = createBackend(createStandIns);
