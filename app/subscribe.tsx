export { SubscribeScreen as default } from '@/screens/subscription/SubscribeScreen';
