import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { reportTexts, terms } from '@/i18n/texts';
import type { Tables } from './records';
import type { Corner } from './schema';

const isSurveyed = ({ source }: Corner): boolean => source === 'survey';

/** The sentence on all that is handed over. It makes an exception for a surveyor's points. */
export function notASurvey({ points, areas }: Tables, language: Language): string {
  const any = points.some(isSurveyed) || areas.some(({ corners }) => corners.some(isSurveyed));
  return joined([any && reportTexts[language].exceptSurveyed, terms[language].notASurvey], ' ');
}
