export { IdeaListScreen as default } from '@/components/renovate/IdeaListScreen';
