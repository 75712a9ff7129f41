import { ViewAnnotation, type ViewAnnotationProps } from '@maplibre/maplibre-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FLAG, textWidthDp, type Marker } from '../markers';
import { LabelMarker, lookOf, MARKER_DP, PhoneMarker, PointMarker } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { lngLatOf, positionOf } from './baseStyle';

const HALF_DP = MARKER_DP / 2;
const offset: ViewAnnotationProps['offset'] = [-HALF_DP, HALF_DP];

/** The picture ends at its view's edges, so the view makes room for the flag. */
function roomFor({ name, showsName }: Marker) {
  return {
    width: Math.max(MARKER_DP, showsName ? HALF_DP + 1 + textWidthDp(name, FLAG) : 0),
    paddingTop: FLAG.tallPoleDp + FLAG.heightDp - HALF_DP,
  };
}

interface Props extends Pick<SurfaceProps, 'phone' | 'labels' | 'markers' | 'onDrag'> {
  /** The library drags at the first move, so only a point that has been held is draggable. */
  heldId: string | undefined;
}

/**
 * Pictures within the map: the library's `Marker` cannot be dragged, and costs a hardware layer.
 * A picture is taken once, and a dragged one stays where it was dropped, so a change is a new one.
 */
export function Annotations({ phone, labels, markers, heldId, onDrag }: Props): ReactElement {
  const [drags, setDrags] = useState(0);
  return (
    <>
      {labels.map((label) => (
        <ViewAnnotation
          key={`${label.id} ${label.text} ${label.colour}`}
          lngLat={lngLatOf(label.position)}
        >
          <LabelMarker label={label} />
        </ViewAnnotation>
      ))}
      {phone && (
        <ViewAnnotation lngLat={lngLatOf(phone)}>
          <PhoneMarker />
        </ViewAnnotation>
      )}
      {markers.map((point) => (
        <ViewAnnotation
          key={JSON.stringify([point.id, lookOf(point), point.draggable && drags])}
          lngLat={lngLatOf(point.position)}
          anchor="bottom-left"
          offset={offset}
          draggable={point.id === heldId}
          onDragEnd={({ nativeEvent }) => {
            setDrags(drags + 1);
            onDrag(point.id, positionOf(nativeEvent.lngLat));
          }}
        >
          <View style={roomFor(point)}>
            <PointMarker point={point} />
          </View>
        </ViewAnnotation>
      ))}
    </>
  );
}
