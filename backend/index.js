import { createBackend } from './app.js';
import { createServices } from './services/index.js';

export const porchlight = createBackend(() => createServices(process.env));
