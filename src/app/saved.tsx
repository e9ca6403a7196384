export { SavedVersesScreen as default } from '../features/favorites';
