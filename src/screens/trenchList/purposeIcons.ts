import Cable from 'lucide-react-native/icons/cable';
import Droplets from 'lucide-react-native/icons/droplets';
import House from 'lucide-react-native/icons/house';
import Shovel from 'lucide-react-native/icons/shovel';
import type { Trench } from '@/trench/schema';
import type { Glyph } from '@/ui/Icon';

export const purposeIcons: Record<Trench['purpose'], Glyph> = {
  water_sewer: Droplets,
  drainage: House,
  cable: Cable,
  other: Shovel,
};
