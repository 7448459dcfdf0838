import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { font } from './theme';

export const FONT_FILES = {
  [font.regular]: Rubik_400Regular,
  [font.medium]: Rubik_500Medium,
  [font.script]: Caveat_600SemiBold,
  [font.print]: PatrickHand_400Regular,
};
