export { RequestScreen as default } from '@/components/fix/detail/RequestScreen';
