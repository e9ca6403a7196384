export { CompareScreen as default } from '../features/translations';
