export { TrenchListScreen as default } from '@/screens/trenchList/TrenchListScreen';
