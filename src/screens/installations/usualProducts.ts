import type { Language } from '@/i18n/language';
import { formTexts } from '@/i18n/texts/forms';

interface Products {
  sizesMm: number[];
  materials: string[];
}

/** What is commonly laid, by the type of a pipe or the kind of a part. */
export function usualProducts(typeOrKind: string, language: Language): Products {
  const { concrete, copper, castIron, fibre } = formTexts[language].installation.materials;
  const pressure = { sizesMm: [25, 32, 40, 50, 63], materials: ['PE', copper] };
  const gravity = { sizesMm: [110, 125, 160], materials: ['PVC', 'PP', concrete] };
  const products = new Map<string, Products>([
    ['water', pressure],
    ['gas', pressure],
    ['stop_valve', { ...pressure, materials: [castIron] }],
    ['sewer', gravity],
    ['stormwater', gravity],
    ['combined', gravity],
    ['rodding_point', gravity],
    ['drain', { sizesMm: [100, 110], materials: ['PE', 'PVC', 'PP'] }],
    ['duct', { sizesMm: [40, 50, 75, 110], materials: ['PE', 'PVC', 'PP'] }],
    ['cable', { sizesMm: [], materials: [fibre, copper, 'Aluminium'] }],
    ['chamber', { sizesMm: [315, 425, 600, 1000], materials: ['PP', 'PE', concrete] }],
  ]);
  return products.get(typeOrKind) ?? { sizesMm: [], materials: [] };
}
