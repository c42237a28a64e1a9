export { CostFormScreen as default } from '@/components/costs/CostFormScreen';
