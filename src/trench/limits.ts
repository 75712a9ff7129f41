export const limits = {
  nameChars: 80,
  labelChars: 200,
  noteChars: 2000,
  depthCm: 2000,
  tapeM: 1000,
  points: 10_000,
  photos: 2000,
  photoEdgePx: 2560,
  pictureMegapixels: 200,
  attachmentMegapixels: 25,
  attachmentBytes: 200_000_000,
  dataJsonBytes: 200_000_000,
} as const;
