export { NewRequestScreen as default } from '@/components/fix/draft/NewRequestScreen';
