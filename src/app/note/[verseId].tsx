export { NoteEditorScreen as default } from '../../features/notes';
