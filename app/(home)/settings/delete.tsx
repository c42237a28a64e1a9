export { DeleteDataScreen as default } from '@/components/settings/DeleteDataScreen';
