import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useStore } from 'zustand';
import { landColour } from '@/basemap/basemapStyle';
import { assets } from '@/device/assets';
import type { Position } from '@/trench/schema';
import { cameraControl, type CameraControl, type Viewport } from './cameraControl';
import { squareM } from './gridLinework';
import { Crosshair, ScaleAndCredit } from './MapFurniture';
import type { MapViewProps } from './MapViewProps';
import { pointAt } from './markers';
import { Surface } from './Surface';
import { useMapContent } from './useMapContent';

export interface MapHandle extends CameraControl {
  /** The corners of the bundled street map's building at this spot, if it has one there. */
  buildingAt(position: Position): Promise<Position[] | undefined>;
}

const buildingAt: MapHandle['buildingAt'] = async (position) =>
  (await import('./bundledLinework')).buildingAt(assets, position);

/** What a screen moves and follows its `MapView` with. */
export function useMap(): MapHandle {
  const [map] = useState(() => ({ ...cameraControl(), buildingAt }));
  return map;
}

export function MapView({ map, ...props }: MapViewProps & { map: MapHandle }): ReactElement {
  const view = useRef<ViewInstance>(null);
  const { camera, size, extent } = useStore(map.viewport);
  // Measured at once, so that the trench is in the screen's first frame.
  const open = useEffectEvent(() => {
    const { width, height } = view.current!.getBoundingClientRect();
    map.open(props.start);
    map.resize({ width, height });
  });

  useLayoutEffect(() => map.setInsets(props.insetsDp), [map, props.insetsDp]);
  useLayoutEffect(() => open(), [map]);
  useEffect(() => map.detach, [map]);

  return (
    <View
      ref={view}
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        map.resize({ width: layout.width, height: layout.height })
      }
    >
      {size && extent && (
        <LaidOutMap {...props} control={map} viewport={{ camera, size, extent }} />
      )}
      {props.crosshair && <Crosshair />}
    </View>
  );
}

interface LaidOutProps extends MapViewProps {
  control: CameraControl;
  viewport: Required<Viewport>;
}

function LaidOutMap(props: LaidOutProps): ReactElement {
  const { control, viewport, language } = props;
  const { camera, size, extent } = viewport;
  const { credit, ...content } = useMapContent(props, viewport);
  return (
    <>
      <Surface
        {...content}
        camera={camera}
        size={size}
        language={language}
        phone={props.phone}
        onReady={control.attach}
        onMove={control.follow}
        onTap={(tap: Position) =>
          props.onTap?.(tap, pointAt(props.points, content.markers, tap, camera))
        }
        onDrag={(pointId, to) => props.onDrag?.(pointId, to)}
      />
      <ScaleAndCredit
        lengthM={squareM(extent)}
        metresPerDp={camera.metresPerDp}
        credit={credit}
        language={language}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: landColour },
});
