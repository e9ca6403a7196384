export { LessonScreen as default } from '../../../features/lessons';
