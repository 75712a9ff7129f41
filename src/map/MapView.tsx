import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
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
import type { MapCamera, MapHandle, MapViewProps } from './MapViewProps';
import { pointAt } from './markers';
import { Surface } from './Surface';
import { useMapContent } from './useMapContent';

const buildingAt: MapHandle['buildingAt'] = async (position) =>
  (await import('./bundledLinework')).buildingAt(assets, position);

export function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const view = useRef<ViewInstance>(null);
  const [control] = useState(() => cameraControl(props.start));
  const { camera, size, extent } = useStore(control.viewport);
  const tellCamera = useEffectEvent((moved: MapCamera) => props.onCamera?.(moved));

  useImperativeHandle(ref, () => ({ ...control.handle, buildingAt }), [control]);
  useLayoutEffect(() => control.setInsets(props.insetsDp), [control, props.insetsDp]);
  // Measured at once, so that the trench is in the screen's first frame.
  useLayoutEffect(() => {
    const { width, height } = view.current!.getBoundingClientRect();
    control.resize({ width, height });
  }, [control]);
  useEffect(() => control.detach, [control]);
  useEffect(() => void tellCamera(camera), [camera]);

  return (
    <View
      ref={view}
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        control.resize({ width: layout.width, height: layout.height })
      }
    >
      {size && extent && (
        <LaidOutMap {...props} control={control} viewport={{ camera, size, extent }} />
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
