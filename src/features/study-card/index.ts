export { StudyCardScreen } from './study-card-screen';
