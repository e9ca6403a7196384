export { LessonListScreen as default } from '../../features/lessons';
