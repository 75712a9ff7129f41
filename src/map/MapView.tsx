import {
  memo,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { landColour } from '@/basemap/basemapStyle';
import { assets } from '@/device/assets';
import type { Position } from '@/trench/schema';
import type { Size } from './camera';
import { cameraControl, type CameraControl } from './cameraControl';
import { squareM } from './gridSheet';
import { Crosshair, ScaleAndCredit } from './MapFurniture';
import type { Camera, MapHandle, MapViewProps } from './MapViewProps';
import { pointAt } from './pointAt';
import { Surface } from './Surface';
import { useScene } from './useScene';
import { useSteady } from './useSteady';

const SameSurface = memo(Surface);

const buildingAt: MapHandle['buildingAt'] = async (position) =>
  (await import('./bundledSheet')).buildingAt(assets, position);

export function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const [control] = useState(() => cameraControl(props.start));
  const { camera, size } = useStore(control.viewport);
  const tellCamera = useEffectEvent((moved: Camera) => props.onCamera?.(moved));

  useImperativeHandle(ref, () => ({ ...control.handle, buildingAt }), [control]);
  useLayoutEffect(() => control.setInsets(props.insetsDp), [control, props.insetsDp]);
  useEffect(() => control.detach, [control]);
  useEffect(() => void tellCamera(camera), [camera]);

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        control.resize({ width: layout.width, height: layout.height })
      }
    >
      {size && <LaidOutMap {...props} control={control} camera={camera} size={size} />}
      {props.crosshair && <Crosshair />}
    </View>
  );
}

interface LaidOutProps extends MapViewProps {
  control: CameraControl;
  camera: Camera;
  size: Size;
}

function LaidOutMap(props: LaidOutProps): ReactElement {
  const { control, camera, size, language } = props;
  const { extent, credit, ...scene } = useScene(props, camera, size);
  const onTap = useSteady((tap: Position) =>
    props.onTap?.(tap, pointAt(props.points, tap, camera.metresPerDp)),
  );
  const onDrag = useSteady((pointId: string, to: Position) => props.onDrag?.(pointId, to));
  return (
    <>
      <SameSurface
        {...scene}
        camera={camera}
        size={size}
        language={language}
        onReady={control.attach}
        onMove={control.follow}
        onTap={onTap}
        onDrag={onDrag}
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
