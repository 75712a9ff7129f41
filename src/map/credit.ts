import { Platform } from 'react-native';

/** The credit lies this far up, because Apple's logo and legal link must stay in sight. */
export const CREDIT_BOTTOM_DP = Platform.OS === 'ios' ? 32 : 0;
