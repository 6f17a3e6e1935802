export { CardListScreen as default } from '@/features/card-list/CardListScreen';
