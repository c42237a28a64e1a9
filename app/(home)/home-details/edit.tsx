export { EditHomeScreen as default } from '@/components/home/EditHomeScreen';
