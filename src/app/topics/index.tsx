export { TopicListScreen as default } from '../../features/topics';
