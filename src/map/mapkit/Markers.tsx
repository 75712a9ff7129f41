import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Marker as Annotation } from 'react-native-maps';
import { planeAt } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import type { Marker } from '../markers';
import { LabelMarker, MARKER_DP, PhoneMarker, PointMarker } from '../PointMarker';
import type { SurfaceProps } from '../SurfaceProps';
import { latLngOf, positionOf } from './coordinates';

const LAID_OUT_MS = 100;
/** A tenth of a millimetre. */
const NUDGE_DEG = 1e-9;

/**
 * The library lifts a new marker by half its height, as if it were a pin, until the map moves. One
 * that is a speck has no height to speak of, and leaves taps to the map, which knows where they were.
 */
function Speck(props: { at: Position; zIndex: number; children: ReactNode }): ReactElement {
  return (
    <Annotation coordinate={latLngOf(props.at)} zIndex={props.zIndex}>
      <View collapsable={false} style={styles.speck}>
        {props.children}
      </View>
    </Annotation>
  );
}

interface GripProps extends Pick<SurfaceProps, 'camera' | 'onDrag'> {
  point: Marker;
  onPress(position: Position): void;
}

/** A finger needs more than a speck, so this one is given a new coordinate once it has been lifted. */
function Grip({ point, camera, onPress, onDrag }: GripProps): ReactElement {
  const [nudgeDeg, setNudgeDeg] = useState(NUDGE_DEG);
  useEffect(() => {
    const timer = setTimeout(setNudgeDeg, LAID_OUT_MS, 0);
    return () => clearTimeout(timer);
  }, []);
  // Its press gives the marker's own position, though the finger may be on a point beside it.
  const finger = useRef({ eastM: 0, northM: 0 });
  function onTouchStart({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const metres = (dp: number): number => (dp - MARKER_DP / 2) * camera.metresPerDp;
    finger.current = { eastM: metres(locationX), northM: -metres(locationY) };
  }
  const { lat, lon } = point.position;
  return (
    <Annotation
      draggable
      coordinate={latLngOf({ lat: lat + nudgeDeg, lon })}
      zIndex={4}
      onPress={() => onPress(planeAt(point.position).toPosition(finger.current))}
      onDragEnd={({ nativeEvent }) => onDrag(point.id, positionOf(nativeEvent.coordinate))}
    >
      <View collapsable={false} style={styles.grip} onTouchStart={onTouchStart}>
        <PointMarker point={point} />
      </View>
    </Annotation>
  );
}

type Props = SurfaceProps & Pick<GripProps, 'onPress'>;

export function Markers({ camera, phone, labels, markers, onPress, onDrag }: Props): ReactElement {
  // A dragged marker stays where it was dropped, until it is made anew.
  const [drags, setDrags] = useState(0);
  const onDrop: Props['onDrag'] = (pointId, to) => {
    setDrags(drags + 1);
    onDrag(pointId, to);
  };
  return (
    <>
      {labels.map((label) => (
        <Speck key={label.id} at={label.position} zIndex={0}>
          <LabelMarker label={label} />
        </Speck>
      ))}
      {phone && (
        <Speck at={phone} zIndex={1}>
          <PhoneMarker />
        </Speck>
      )}
      {markers.map((point) =>
        point.draggable ? (
          <Grip
            key={`${point.id} ${drags}`}
            point={point}
            camera={camera}
            onPress={onPress}
            onDrag={onDrop}
          />
        ) : (
          <Speck key={point.id} at={point.position} zIndex={point.selected ? 3 : 2}>
            <PointMarker point={point} />
          </Speck>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  speck: { width: 1, height: 1, alignItems: 'center', justifyContent: 'center' },
  grip: { alignSelf: 'flex-start', pointerEvents: 'box-only' },
});
