export { HomeDetailsScreen as default } from '@/components/home/HomeDetailsScreen';
