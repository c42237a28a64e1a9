export { SendersScreen as default } from '@/components/inbox/SendersScreen';
