import { ViewAnnotation, type ViewAnnotationProps } from '@maplibre/maplibre-react-native';
import isEqual from 'lodash/isEqual';
import { memo, useState, type ReactElement } from 'react';
import type { Position } from '@/trench/schema';
import type { Marker } from '../markersIn';
import { PhoneMarker, PointGlyph, PointName } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { lngLatOf, positionOf } from './baseStyle';

type OnTap = SurfaceProps['onTap'];

/** An annotation takes the tap from the map, and does not say where on it the finger was. */
const placedAt = (
  position: Position,
  onTap: OnTap,
): Pick<ViewAnnotationProps, 'lngLat' | 'onPress'> => ({
  lngLat: lngLatOf(position),
  onPress(event) {
    event.stopPropagation();
    onTap(position);
  },
});

interface PointProps extends Pick<SurfaceProps, 'onTap' | 'onDrag'> {
  point: Marker;
}

const PointView = memo(function PointView({ point, onTap, onDrag }: PointProps): ReactElement {
  const [drags, setDrags] = useState(0);
  // The picture is taken once, and a dragged one stays where it was dropped, so a change is a new one.
  const look = JSON.stringify([point.name, point.symbol, point.selected, point.draggable, drags]);
  const place = placedAt(point.position, onTap);
  return (
    <>
      {point.showsName && (
        <ViewAnnotation key={`name ${look}`} anchor="bottom-left" {...place}>
          <PointName point={point} />
        </ViewAnnotation>
      )}
      <ViewAnnotation
        key={look}
        {...place}
        draggable={point.draggable}
        onDragEnd={({ nativeEvent }) => {
          setDrags(drags + 1);
          onDrag(point.id, positionOf(nativeEvent.lngLat));
        }}
      >
        <PointGlyph point={point} />
      </ViewAnnotation>
    </>
  );
}, isEqual);

/** Pictures within the map. The library's `Marker` cannot be dragged, and costs a hardware layer. */
export function Annotations({ phone, markers, onTap, onDrag }: SurfaceProps): ReactElement {
  return (
    <>
      {phone && (
        <ViewAnnotation {...placedAt(phone, onTap)}>
          <PhoneMarker />
        </ViewAnnotation>
      )}
      {markers.map((point) => (
        <PointView key={point.id} point={point} onTap={onTap} onDrag={onDrag} />
      ))}
    </>
  );
}
