import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  /** Empty where something round the picture speaks for it. */
  label: string;
  fit: 'cover' | 'contain';
  onError?(): void;
}

/** Lies over the whole of its parent. */
export function Picture({ uri, label, fit, onError }: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      accessible={!!label}
      contentFit={fit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="none"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
