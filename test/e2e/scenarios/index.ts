import { BACKUP_SCENARIOS } from './backup-scenarios';
import { FAILURE_SCENARIOS } from './failure-scenarios';
import { JOURNAL_SCENARIOS } from './journal-scenarios';
import { LESSON_SCENARIOS } from './lesson-scenarios';
import { NOTE_SCENARIOS } from './note-scenarios';
import { READER_SCENARIOS } from './reader-scenarios';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings-scenarios';
import { STUDY_SCENARIOS } from './study-scenarios';
import { TOPIC_SCENARIOS } from './topic-scenarios';
import { TRANSLATION_SCENARIOS } from './translation-scenarios';

/** The accessibility tests check each of these, and `npm run screenshots` captures each. */
export const SCENARIOS: readonly Scenario[] = [
  ...STUDY_SCENARIOS,
  ...TOPIC_SCENARIOS,
  ...JOURNAL_SCENARIOS,
  ...NOTE_SCENARIOS,
  ...LESSON_SCENARIOS,
  ...READER_SCENARIOS,
  ...TRANSLATION_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...FAILURE_SCENARIOS,
];
