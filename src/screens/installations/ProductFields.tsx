import type { ReactElement } from 'react';
import type { Core } from '@/actions/Core';
import type { Language } from '@/i18n/language';
import { formTexts, terms } from '@/i18n/texts';
import { TextField, type TextFieldProps } from '@/ui/TextField';
import { useLanguage } from '@/ui/useTexts';
import { remember, useSuggestions } from '../shared/forms/useSuggestions';

interface Products {
  sizesMm: number[];
  materials: string[];
}

/** What is commonly laid, by the type of a pipe or the kind of a part. */
function usualProducts(typeOrKind: string, language: Language): Products {
  const { concrete, copper, castIron, fibre } = formTexts[language].installation.materials;
  const pressure = { sizesMm: [25, 32, 40, 50, 63], materials: ['PE', copper] };
  const gravity = { sizesMm: [110, 125, 160], materials: ['PVC', 'PP', concrete] };
  const products = new Map<string, Products>([
    ['water', pressure],
    ['gas', pressure],
    ['tapping', pressure],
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

export function rememberProduct(
  core: Core,
  typeOrKind: string,
  { sizeMm, material }: { sizeMm?: number; material?: string },
  language: Language,
): void {
  const usual = usualProducts(typeOrKind, language);
  remember(core, `size/${typeOrKind}`, usual.sizesMm, sizeMm);
  remember(core, `material/${typeOrKind}`, usual.materials, material);
}

interface Props {
  typeOrKind: string;
  field(name: 'sizeMm' | 'material'): Pick<TextFieldProps, 'value' | 'error' | 'onChange'>;
}

/** Size and material, each with the usual and the recent ones a tap away. */
export function ProductFields({ typeOrKind, field }: Props): ReactElement {
  const language = useLanguage();
  const labels = terms[language].field;
  const usual = usualProducts(typeOrKind, language);
  const sizes = useSuggestions(`size/${typeOrKind}`, usual.sizesMm).list;
  const materials = useSuggestions(`material/${typeOrKind}`, usual.materials).list;
  return (
    <>
      <TextField
        optional
        keypad="whole"
        unit="mm"
        label={labels.size}
        suggestions={sizes}
        {...field('sizeMm')}
      />
      <TextField optional label={labels.material} suggestions={materials} {...field('material')} />
    </>
  );
}
