export const limits = {
  nameChars: 80,
  labelChars: 200,
  noteChars: 2000,
  pointNameChars: 40,
  /** Of a list inside one record, such as a photo's marks. */
  listEntries: 100,
  depthCm: 2000,
  tapeM: 1000,
  points: 10_000,
  photos: 2000,
  photoEdgePx: 2560,
  pictureMegapixels: 200,
  attachmentMegapixels: 25,
  attachmentBytes: 200_000_000,
  logoBytes: 40_000,
  dataJsonBytes: 200_000_000,
} as const;
