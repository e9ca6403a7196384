export { CommentEditorScreen as default } from '../../../../features/lessons';
