import { counted, defineTexts } from '../language';

const files = counted('file', 'files');
const filer = counted('fil', 'filer');

/** Adding a colleague's records, and joining two trenches. */
export const mergeTexts = defineTexts(
  {
    hasNew: (counts: string) => `The file has ${counts} that this device lacks.`,
    nothingNew: 'The file has nothing that this device lacks.',
    added: (trench: string, counts: string) => `Added to “${trench}”: ${counts}.`,
    wholeFiles: (count: number) => `a whole copy of ${files(count)}`,
    branched: (from: string, last: string) =>
      `Their stretch to ${last} becomes a branch from ${from}, with the pipes that they have along it.`,
    renamed: (pairs: string) => `These names were taken, so their points have new ones: ${pairs}.`,
    stacked:
      'You have both recorded layers for the same stretch, and theirs go on top. Look for doubles under Backfill.',
    leftOut: (counts: string) =>
      `Not added, as it belongs to something deleted here: ${counts}. A copy has it.`,
    differing: 'Different in the file, and kept as it is on this device:',
    details: 'The trench’s details',
    at: (what: string, point: string) => `${what} at ${point}`,
    photo: 'Photo',
    depth: (depthCm: number) => `Depth of ${depthCm} cm`,
    reading: (ends: string) => `Tape reading ${ends}`,
    whatToDo: (trench: string) => `What to do with “${trench}”`,
    joinTitle: 'Join trenches',
    chooseOther: 'Choose the other half. Its records are added to this trench.',
    noOther: 'There is no other trench. Import your colleague’s from Backup first.',
    brings: (trench: string, counts: string) => `“${trench}” brings ${counts}.`,
    bringsNothing: (trench: string) => `“${trench}” has nothing that this trench lacks.`,
    meetsAt: 'It goes on from',
    gap: (from: string, to: string, length: string) =>
      `A stretch of ${length} m is drawn from ${from} to the other trench’s ${to}.`,
    join: 'Join',
    chooseAnother: 'Choose another',
    joining: 'Joining',
    joined: 'Joined',
    joinStep: (trench: string) => `join with ${trench}`,
    deleteOther: (trench: string) => `Delete “${trench}”?`,
    deleteOtherWhy:
      'Its records are in this trench now. Once it is deleted, the join cannot be undone.',
    keepIt: 'Keep it',
  },
  {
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
  },
);
