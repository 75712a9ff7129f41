import type * as en from '../en/merge';
import { counted } from '../phrasing';

const filer = counted('fil', 'filer');

export const mergeTexts: typeof en.mergeTexts = {
  hasNew: (counts) => `Filen har ${counts} som mangler på denne enheten.`,
  nothingNew: 'Filen har ikke noe som mangler på denne enheten.',
  added: (trench, counts) => `Lagt til i «${trench}»: ${counts}.`,
  wholeFiles: (count) => `en hel utgave av ${filer(count)}`,
  branched: (from, last) =>
    `Strekningen deres til ${last} blir en sidegrøft fra ${from}, med ledningene de har der.`,
  renamed: (pairs) => `Disse navnene var i bruk, så punktene deres har nye: ${pairs}.`,
  stacked:
    'Dere har begge registrert lag på samme strekning, og lagene i filen legges øverst. Se etter doble lag under «Gjenfylling».',
  leftOut: (counts) =>
    `Tas ikke med, fordi det hører til noe som er slettet her: ${counts}. En kopi har det med.`,
  differing: 'Annerledes i filen, og beholdes slik det er på denne enheten:',
  details: 'Opplysningene om grøfta',
  at: (what, point) => `${what} i ${point}`,
  photo: 'Bilde',
  depth: (depthCm) => `Dybde på ${depthCm} cm`,
  reading: (ends) => `Mål ${ends}`,
  whatToDo: (trench) => `Hva vil du gjøre med «${trench}»?`,
  joinTitle: 'Slå sammen grøfter',
  chooseOther: 'Velg den andre delen. Alt som er registrert der, legges til i denne grøfta.',
  noOther: 'Det finnes ingen annen grøft. Importer kollegaens fra «Sikkerhetskopi» først.',
  brings: (trench, counts) => `«${trench}» tilfører ${counts}.`,
  bringsNothing: (trench) => `«${trench}» har ikke noe som mangler i denne grøfta.`,
  meetsAt: 'Den fortsetter fra',
  gap: (from, to, length) =>
    `Det tegnes en strekning på ${length} m fra ${from} til ${to} i den andre grøfta.`,
  join: 'Slå sammen',
  chooseAnother: 'Velg en annen',
  joining: 'Slår sammen',
  joined: 'Slått sammen',
  joinStep: (trench) => `sammenslåing med ${trench}`,
  deleteOther: (trench) => `Slette «${trench}»?`,
  deleteOtherWhy:
    'Alt derfra ligger nå i denne grøfta. Når den er slettet, kan du ikke angre sammenslåingen.',
  keepIt: 'Behold den',
};
