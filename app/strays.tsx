export { StraysScreen as default } from '@/screens/recovery/StraysScreen';
