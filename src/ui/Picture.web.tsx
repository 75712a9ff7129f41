import type { ReactElement } from 'react';
import type { PictureProps } from './Picture';

const over = { position: 'absolute', width: '100%', height: '100%' } as const;

/** Not expo-image, which in a browser draws each picture three times for its transitions. */
export function Picture({ uri, label, fit, onError }: PictureProps): ReactElement {
  const style = { ...over, objectFit: fit };
  return <img src={uri} alt={label} draggable={false} onError={onError} style={style} />;
}
