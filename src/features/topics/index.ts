export { PassageRow } from './passage-row';
export { ThemeChips } from './theme-chips';
export { TopicCard } from './topic-card';
export { TopicListScreen } from './topic-list-screen';
export { TopicScreen } from './topic-screen';
