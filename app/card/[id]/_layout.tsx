export { CardLayout as default } from '@/navigation/CardLayout';
