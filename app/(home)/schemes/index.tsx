export { SchemesScreen as default } from '@/components/schemes/SchemesScreen';
