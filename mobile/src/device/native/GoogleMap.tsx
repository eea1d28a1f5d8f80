import { t, type BoundingBox, type Point } from '@halto/contract';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarker,
  type MapMarkerProps,
  type Region,
} from 'react-native-maps';
import { useTheme } from '../../theme/useTheme';
import { cameraBox, cameraPadding } from '../cameraBox';
import type { MapCamera, MapProps } from '../map';
import { pinLayer, PinMark, PositionMark } from '../MapMarks';
import { dotPattern, LINE_WIDTH, mapStyle } from './googleMapLook';

const CENTRE = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion([west, south, east, north]: BoundingBox): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function moveTo(map: MapView, camera: MapCamera, animated: boolean): void {
  const box = cameraBox(camera);
  if (!box) return;

  const [west, south, east, north] = box;
  const room = cameraPadding(camera);
  map.fitToCoordinates([toLatLng({ lat: south, lon: west }), toLatLng({ lat: north, lon: east })], {
    edgePadding: { top: room, right: room, bottom: room, left: room },
    animated,
  });
}

/** Drawn once, when laid out: tracking the views of hundreds of markers would stall the map. */
function StillMarker({
  children,
  ...props
}: MapMarkerProps & { children: ReactNode }): ReactElement {
  const marker = useRef<MapMarker>(null);

  return (
    <Marker {...props} ref={marker} anchor={CENTRE} tracksViewChanges={false}>
      <View collapsable={false} onLayout={() => marker.current?.redraw()}>
        {children}
      </View>
    </Marker>
  );
}

/** A new look needs a new marker, and so a new key, since each is drawn only once. */
function Overlays({
  lines,
  pins,
  position,
  onPinPress,
  dots,
}: MapProps & { dots: number[] }): ReactElement {
  const { scheme } = useTheme();

  return (
    <>
      {lines?.map(({ id, points, color, dotted }) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={LINE_WIDTH}
          lineCap="round"
          lineDashPattern={dotted ? dots : undefined}
        />
      ))}
      {position && (
        <StillMarker
          key={scheme}
          coordinate={toLatLng(position)}
          accessibilityLabel={t('phone.yourPosition')}
        >
          <PositionMark />
        </StillMarker>
      )}
      {pins?.map(pin => (
        <StillMarker
          key={[pin.id, pin.kind, pin.color, pin.selected, scheme].join()}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pin.label}
          zIndex={pinLayer(pin)}
          onPress={() => onPinPress?.(pin)}
        >
          <PinMark kind={pin.kind} color={pin.color} selected={pin.selected} />
        </StillMarker>
      ))}
    </>
  );
}

export function GoogleMap(props: MapProps): ReactElement {
  const { camera, interactive = true, onPress, onLongPress, onViewportChange } = props;
  const theme = useTheme();
  const map = useRef<MapView>(null);
  const hasMoved = useRef(false);
  const [firstBox] = useState(() => cameraBox(camera));
  const [isReady, setReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [viewport, setViewport] = useState(firstBox);
  const hasSize = height > 0;

  useEffect(() => {
    // Android throws when asked to fit anything into a map with no size.
    if (!map.current || !isReady || !hasSize) return;

    moveTo(map.current, camera, hasMoved.current);
    hasMoved.current = true;
  }, [camera, isReady, hasSize]);

  async function reportViewport(): Promise<void> {
    // The question fails when the map has gone in the meantime.
    const corners = await map.current?.getMapBoundaries().catch(() => null);
    if (!corners) return;

    const { southWest, northEast } = corners;
    const box: BoundingBox = [
      southWest.longitude,
      southWest.latitude,
      northEast.longitude,
      northEast.latitude,
    ];
    setViewport(box);
    onViewportChange?.(box);
  }

  // A still map gets no touches, so that a drag scrolls the screen. Its frame takes the tap.
  const Frame = interactive ? View : Pressable;

  return (
    <Frame
      style={StyleSheet.absoluteFill}
      {...(!interactive && { pointerEvents: 'box-only', onPress: () => onPress?.() })}
      accessible={!interactive}
      accessibilityLabel={props.accessibilityLabel}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)
      }
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        customMapStyle={mapStyle(theme)}
        userInterfaceStyle="light"
        initialRegion={firstBox ? toRegion(firstBox) : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => {
          setReady(true);
          void reportViewport();
        }}
        onRegionChangeComplete={() => void reportViewport()}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress?.()}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        <Overlays {...props} dots={dotPattern(viewport, height)} />
      </MapView>
    </Frame>
  );
}
