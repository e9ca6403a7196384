export { AddPassagesScreen } from './add-passages-screen';
export { AddToLessonButton } from './add-to-lesson-button';
export { AddToLessonSheet } from './add-to-lesson-sheet';
export { CommentEditorScreen } from './comment-editor-screen';
export { LessonListScreen } from './lesson-list-screen';
export { LessonScreen } from './lesson-screen';
