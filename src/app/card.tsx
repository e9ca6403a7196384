export { StudyCardScreen as default } from '../features/study-card';
