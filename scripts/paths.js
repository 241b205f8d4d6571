import { join } from 'node:path';

export const inProject = (...parts) => join(import.meta.dirname, '..', ...parts);
