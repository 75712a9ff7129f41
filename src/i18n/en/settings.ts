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
