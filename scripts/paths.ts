import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const BIBLE_DATABASE_PATH = path.join(PROJECT_DIRECTORY, 'assets', 'bible.db');
