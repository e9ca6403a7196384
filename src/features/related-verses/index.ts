export { RelatedVersesScreen } from './related-verses-screen';
