export { NewTrenchScreen as default } from '@/screens/details/NewTrenchScreen';
