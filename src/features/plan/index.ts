export { PlanCard } from './plan-card';
export { PlanDayScreen } from './plan-day-screen';
export { PlanPassageFooter } from './plan-passage-footer';
