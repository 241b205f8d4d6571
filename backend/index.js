import { createBackend } from './app.js';
import { createProductionServices } from './services/index.js';

export const porchlight = createBackend(() => createProductionServices(process.env));
