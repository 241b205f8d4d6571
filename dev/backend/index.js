import { createBackend } from '../../backend/app.js';
import { createBareCallable } from './bareCallable.js';
import { createStandIns } from './standIns.js';

export const porchlight = createBackend(createStandIns);
export const benchmark = { write: createBareCallable() };
