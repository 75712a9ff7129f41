import { useEffect, useState } from 'react';
import { photoCopy, pictureSize } from '@/actions/photos/copies';
import type { Box } from '@/drawing/shapes';
import type { MapUnderlay } from '@/map/MapViewProps';
import type { PictureHeader } from '@/storage/picture/sniff';
import type { Tables } from '@/trench/records';
import { underlaysOf } from '@/trench/underlay';
import { useCore } from '../shared/state/useCore';

export type Size = Pick<Box, 'width' | 'height'>;

/** The largest size of the picture's shape that fits in the frame. */
export function fitted({ widthPx, heightPx }: PictureHeader, frame: Size): Size {
  const scale = Math.min(frame.width / widthPx, frame.height / heightPx);
  return { width: widthPx * scale, height: heightPx * scale };
}

/** Nothing until it is known, nor for a file that is no picture. */
export function usePictureSize(filePath: string): PictureHeader | undefined {
  const core = useCore();
  const [known, setKnown] = useState<{ filePath: string; size?: PictureHeader }>();
  useEffect(() => {
    let wanted = true;
    void pictureSize(core, filePath)
      .catch(() => undefined)
      .then((size) => wanted && setKnown({ filePath, size }));
    return () => void (wanted = false);
  }, [core, filePath]);
  return known?.filePath === filePath ? known.size : undefined;
}

/** The pinned picture for a map, once there is a copy of it that the map can hold. */
export function useUnderlay(records: Tables): MapUnderlay | undefined {
  const core = useCore();
  const underlay = underlaysOf(records).at(-1);
  const filePath = underlay?.attachment.filePath;
  const [copy, setCopy] = useState<{ of: string; path?: string }>();
  useEffect(() => {
    if (!filePath) return;
    // With no room for a copy, the original may do.
    void photoCopy(core, { filePath }, 'underlay')
      .catch(() => filePath)
      .then((path) => setCopy({ of: filePath, path }));
  }, [core, filePath]);
  return underlay && copy?.path && copy.of === filePath
    ? { filePath: copy.path, corners: underlay.corners }
    : undefined;
}
