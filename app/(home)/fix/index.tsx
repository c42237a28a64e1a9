export { FixListScreen as default } from '@/components/fix/FixListScreen';
