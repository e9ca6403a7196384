export { RelatedVersesScreen as default } from '../../features/related-verses';
