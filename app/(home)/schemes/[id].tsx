export { SchemeScreen as default } from '@/components/schemes/SchemeScreen';
