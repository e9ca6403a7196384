export { BookScreen as default } from '../../features/library';
