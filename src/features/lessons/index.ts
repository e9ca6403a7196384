export { AddToLessonButton } from './add-to-lesson-button';
export { AddToLessonSheet } from './add-to-lesson-sheet';
export { LessonListScreen } from './lesson-list-screen';
export { LessonScreen } from './lesson-screen';
export { CommentEditorScreen } from './comment-editor-screen';
