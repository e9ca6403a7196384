export { StudyScreen } from './study-screen';
