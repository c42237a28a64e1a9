export { MoreScreen as default } from '@/components/home/MoreScreen';
