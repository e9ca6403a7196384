export { EditorLayout } from './editor/editor-layout';
export { PassageEditor } from './editor/passage-editor';
export { useAutosave } from './editor/use-autosave';
export { useTextEditor, type TextEditor } from './editor/use-text-editor';
export { NotesScreen } from './list/notes-screen';
export { NoteEditorScreen } from './note-editor-screen';
