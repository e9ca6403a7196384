export { AddPassagesScreen as default } from '../../../features/lessons';
