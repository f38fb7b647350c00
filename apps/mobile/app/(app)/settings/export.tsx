export { ExportScreen as default } from '@/features/account-deletion/presentations/export-screen';
