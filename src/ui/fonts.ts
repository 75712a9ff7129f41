import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { font } from './tokens';

export const fontFiles = {
  [font.regular]: IBMPlexSans_400Regular,
  [font.bold]: IBMPlexSans_600SemiBold,
  [font.mono]: IBMPlexMono_500Medium,
};
