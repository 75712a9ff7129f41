import { ViewAnnotation, type ViewAnnotationProps } from '@maplibre/maplibre-react-native';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { distanceM } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { FLAG, textWidthDp, type Marker } from '../markers';
import { LabelMarker, lookOf, MARKER_DP, PhoneMarker, PointMarker } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { lngLatOf, positionOf } from './baseStyle';

const HALF_DP = MARKER_DP / 2;
const NEIGHBOUR_DP = 90;
const offset: ViewAnnotationProps['offset'] = [-HALF_DP, HALF_DP];

/** The picture ends at its view's edges, so the view makes room for the flag. */
function roomFor({ name, showsName }: Marker): ViewStyle {
  return {
    width: Math.max(MARKER_DP, showsName ? HALF_DP + 1 + textWidthDp(name, FLAG) : 0),
    paddingTop: FLAG.tallPoleDp + FLAG.heightDp - HALF_DP,
  };
}

interface Props extends Pick<SurfaceProps, 'camera' | 'phone' | 'labels' | 'markers' | 'onDrag'> {
  /** The library drags at the first move, so only a point that has been held is draggable. */
  heldId: string | undefined;
}

/**
 * Pictures within the map: the library's `Marker` cannot be dragged, and costs a hardware layer.
 * A picture is taken once, and a dragged one stays where it was dropped, so a change is a new one.
 */
export function Annotations(props: Props): ReactElement {
  const { camera, heldId, onDrag } = props;
  const [drags, setDrags] = useState(0);
  // The library drags only the topmost annotation under the finger, so the held one's neighbours go.
  const held = props.markers.find(({ id }) => id === heldId);
  const isClear = (at: Position): boolean =>
    !held || distanceM(held.position, at) > NEIGHBOUR_DP * camera.metresPerDp;
  const labels = props.labels.filter(({ position }) => isClear(position));
  const markers = props.markers.filter((point) => point === held || isClear(point.position));
  const phone = props.phone && isClear(props.phone) && props.phone;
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
