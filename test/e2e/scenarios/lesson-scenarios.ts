import type { Page } from '@playwright/test';

import { createLongText } from './samples/long-content-backup';
import type { Scenario } from './scenario';
import { enterText, pressButton, pressVerse } from './steps';
import { MAX_LESSON_TITLE_LENGTH } from '../../../src/domain/lessons/lesson';

async function openAddToLessonSheet(page: Page) {
  await pressVerse(page, 1);
  await pressButton(page, 'Lesson');
}

export const LESSON_SCENARIOS: readonly Scenario[] = [
  { name: 'lessons', sampleName: 'typical', path: '/lessons', expectedText: 'Seventy times seven' },
  { name: 'lessons-empty', path: '/lessons', expectedText: 'No lessons yet' },
  { name: 'lessons-long', sampleName: 'longContent', path: '/lessons', expectedText: 'For such a time' },
  {
    name: 'lessons-new-dialog',
    path: '/lessons',
    performSteps: (page) => pressButton(page, 'New lesson'),
    expectedText: 'Create',
  },
  {
    name: 'lessons-new-dialog-over-limit',
    path: '/lessons',
    async performSteps(page) {
      await pressButton(page, 'New lesson');
      await enterText(page, 'Lesson title', createLongText(MAX_LESSON_TITLE_LENGTH + 10));
    },
    expectedText: 'A title can have up to',
  },
  { name: 'lesson', sampleName: 'typical', path: '/lessons/forgiveness', expectedText: 'Matthew 18:22' },
  { name: 'lesson-empty', sampleName: 'typical', path: '/lessons/empty', expectedText: 'No passages yet' },
  { name: 'lesson-long', sampleName: 'longContent', path: '/lessons/esther', expectedText: 'Esther 8:9' },
  {
    name: 'lesson-comment-draft',
    sampleName: 'typical',
    path: '/lessons/forgiveness',
    async performSteps(page) {
      await pressButton(page, 'Add a comment on Genesis 50:20');
      await enterText(page, 'Your comment', 'Ask what Joseph gave up.');
      await pressButton(page, 'Back');
    },
    expectedText: 'Unsaved draft',
  },
  { name: 'lesson-not-found', path: '/lessons/deleted', expectedText: 'may have been deleted' },
  {
    name: 'lesson-options-sheet',
    sampleName: 'longContent',
    path: '/lessons/esther',
    performSteps: (page) => pressButton(page, 'Lesson options'),
    expectedText: 'Delete lesson',
  },
  {
    name: 'lesson-rename-dialog',
    sampleName: 'typical',
    path: '/lessons/forgiveness',
    async performSteps(page) {
      await pressButton(page, 'Lesson options');
      await pressButton(page, 'Rename');
    },
    expectedText: 'Rename lesson',
  },
  {
    name: 'lesson-passage-sheet',
    sampleName: 'typical',
    path: '/lessons/forgiveness',
    performSteps: (page) => pressButton(page, 'Move or remove Genesis 50:20'),
    expectedText: 'Remove from lesson',
  },
  {
    name: 'lesson-handout-sheet',
    sampleName: 'typical',
    path: '/lessons/forgiveness',
    performSteps: (page) => pressButton(page, 'Handout'),
    expectedText: 'Share PDF',
  },
  {
    name: 'lesson-add-passages',
    sampleName: 'typical',
    path: '/lessons/empty/add',
    performSteps: (page) => enterText(page, 'References', 'Ps 23; John 10:11-18; Ezek 34:11-16'),
    expectedText: 'Ezekiel 34:11–16',
  },
  {
    name: 'lesson-add-passages-empty',
    sampleName: 'typical',
    path: '/lessons/empty/add',
    expectedText: 'Separate references',
  },
  {
    name: 'lesson-add-passages-error',
    sampleName: 'typical',
    path: '/lessons/empty/add',
    performSteps: (page) => enterText(page, 'References', 'Ps 23; John 99:1; Hezekiah 4'),
    expectedText: 'Couldn’t read',
  },
  {
    name: 'lesson-comment',
    sampleName: 'typical',
    path: '/lessons/forgiveness/comment/peter',
    expectedText: 'Matthew 18:22',
  },
  {
    name: 'lesson-comment-empty',
    sampleName: 'longContent',
    path: '/lessons/esther/comment/psalm',
    expectedText: 'Psalm 119',
  },
  {
    name: 'lesson-picker-sheet',
    sampleName: 'typical',
    path: '/read/19/23',
    performSteps: openAddToLessonSheet,
    expectedText: 'Add to a lesson',
  },
  {
    name: 'lesson-picker-sheet-long',
    sampleName: 'longContent',
    path: '/read/19/23',
    performSteps: openAddToLessonSheet,
    expectedText: 'Add to a lesson',
  },
];
