export { DashboardScreen as default } from '@/features/idea/presentations/dashboard/dashboard-screen';
