export { SearchScreen as default } from '@/features/search/presentations/search-screen';
