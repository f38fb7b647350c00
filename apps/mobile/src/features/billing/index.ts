export { PlanCard } from './presentations/plan-card';
export { useRestore } from './presentations/use-billing';
