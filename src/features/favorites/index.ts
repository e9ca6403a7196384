export { SavedVersesScreen } from './saved-verses-screen';
