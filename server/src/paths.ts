import { fileURLToPath } from 'node:url';

// This file and the built bundle both sit one folder below server/, so one path serves both.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
