export { StudyScreen as default } from '../../features/search';
