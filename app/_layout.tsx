export { App as default } from '@/startup/App';
