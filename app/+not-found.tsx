export { NoSuchPage as default } from '@/screens/trouble/NoSuchPage';
