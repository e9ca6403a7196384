export { PlanDayScreen as default } from '../../features/plan';
