export { PlanCard } from './presentations/plan-card';
export { SubscriptionRows } from './presentations/subscription-rows';
export { useLatePurchases } from './presentations/use-billing';
