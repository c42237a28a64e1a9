export { MessageScreen as default } from '@/components/inbox/MessageScreen';
