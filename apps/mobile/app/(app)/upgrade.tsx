export { UpgradeScreen as default } from '@/features/billing/presentations/upgrade-screen';
