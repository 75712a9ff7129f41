import { counted } from '../phrasing';

/** The trench list, a trench's details and its overview. */
export const trenchTexts = {
  trenches: 'Trenches',
  newTrench: 'New trench',
  create: 'Create',
  created: 'Trench created',
  settings: 'Settings',
  backup: 'Backup',
  search: 'Search by name',
  nearest: 'Nearest first',
  none: 'No trenches yet',
  noneHint: 'Record the trench while it is open, and hand over a PDF before you fill it in.',
  openExample: 'Open an example',
  noMatch: 'No trench matches',
  noMatchHint: 'The search covers name, address, property number, case number and job reference.',
  pickOne: 'Choose a trench, or start a new one',
  pickOneHint: 'Its overview opens here.',
  unfinished: (title: string): string => `Not saved yet: ${title}`,
  resume: 'Continue',
  editDetails: 'Edit details',
  lastEdit: 'Last edit',
  filledOnHint: 'Set when you first close the trench. No later edit changes it.',
  plan: 'The plan of the trench',
  closeQuestion: 'Close the trench with work unfinished?',
  find: 'Find it again',
  closeTrench: 'Close trench',
  reopenTrench: 'Reopen trench',
  closed: 'Trench closed',
  reopened: 'Trench reopened',
  quoted: (name: string): string => `“${name}”`,
  forGood: 'It cannot be undone.',
};

export const checklistTexts = {
  title: 'Before backfilling',
  progress: (done: number, all: number): string => `${done} of ${all}`,
  meaning: 'A tick means only “recorded”.',
  recorded: (count: number): string => `${count} recorded`,
  nothing: 'Nothing recorded',
  item: {
    line: 'Line with two or more points',
    water: 'Water pipe',
    sewer: 'Sewer pipe',
    drain: 'Drain',
    cable: 'Cable or duct',
    fall: 'Fall',
    warningTape: 'Warning tape',
    connection: 'Connection',
    chamber: 'Chamber',
    depth: 'Depth',
    photo: 'Photo',
    backfill: 'Backfill layer',
  },
};

export const settingsTexts = {
  language: 'Language',
  systemLanguage: 'System',
  /** A language that is not named here goes by its own name. */
  languages: { en: 'English', nb: 'Norwegian' },
  units: 'Units',
  metric: 'Metric: mm, cm and m',
  firm: 'Your firm',
  chooseLogo: 'Choose a logo',
  removeLogo: 'Remove the logo',
  firmHint: 'Goes into each new trench, and from there into its report. Saved as you type.',
  about: 'About',
  version: (version: string): string => `Version ${version}`,
  recordsOnly:
    'The app only records. It does not judge depths, check against standards or plans, calculate volumes or approve anything.',
  privacy:
    'There is no account, and your trenches stay on this device until you share them. Only map pictures are fetched, which shows the map provider the area you look at.',
  fonts: 'Type: IBM Plex, under the SIL Open Font License. Icons: Lucide, under the ISC licence.',
};

/** What the app says after it has rebuilt its database, and about files that no record names. */
export const recoveryTexts = {
  rebuilt: 'The app’s database was damaged, and has been rebuilt.',
  whole: (name: string): string => `${name} is whole again.`,
  fromCopy: (name: string, time: string): string =>
    `${name} was recovered from its copy of ${time}. Check what you recorded after that.`,
  noCopy: (name: string): string => `${name} has what could still be read. Check it.`,
  lost: (count: number): string => `${counted('record', 'records')(count)} could not be read.`,
  unreadable: 'One trench could not be read. Import it from a backup.',
  more: counted('more trench was recovered.', 'more trenches were recovered.'),
  understood: 'Got it',
  strays: counted('photo or file belongs to no trench.', 'photos or files belong to no trench.'),
  show: 'Show',
  title: 'Files without a trench',
  hint: 'These are on this device, and no record names them. The yellow ones are chosen.',
  none: 'Every file belongs to a trench',
  file: (number: number): string => `File ${number}`,
  add: 'Add to a trench',
  share: 'Share as ZIP',
  files: counted('file', 'files'),
  zipName: 'Files without a trench.zip',
};

/** What is written in the example trench. */
export const exampleTexts = {
  name: 'Water and sewer to a house',
  note: 'An example. The house and the measurements are made up, and the pictures are drawings.',
  house: 'House',
  kerb: 'Kerb',
  lampPost: 'the lamp post',
  blue: 'blue',
  sleeved: 'In a protective sleeve for the first 2 m from the wall.',
  wallEntry: 'All three pipes pass under the foundation wall.',
  crossing: 'Grey cable, about 25 mm, crossing above the pipes. Not on the locating survey.',

  bend: '30° long bends on sewer and stormwater.',
  stopValve: 'Telescopic spindle. Blue lid, level with the ground.',
  brass: 'Brass',
  connection: 'Joined to the existing service pipes at the road.',
  layers: {
    geotextile: 'Geotextile',
    bedding: 'Bedding, 8–16 mm',
    sideFill: 'Side fill, 8–16 mm',
    cover: 'Cover, 8–16 mm',
    backfill: 'Excavated soil',
    topsoil: 'Topsoil',
  },
  byHand: 'Tamped by hand',
  byPlate: 'Plate compactor, in 30 cm lifts',
  captions: {
    exampleWallEntry: 'The pipes at the foundation wall',
    examplePipes: 'Water, sewer and stormwater on the bedding',
    exampleCrossing: 'Unknown cable crossing above the pipes',
    exampleStopValve: 'Stop valve with its spindle and lid',
  },
};
