import type { BoundingBox, Point } from '@halto/contract';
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
import { cameraBox, cameraPadding } from '../cameraBox';
import type { MapCamera, MapProps } from '../map';
import { pinLayer, PinMark, PositionMark } from '../MapMarks';

const CENTRE = { x: 0.5, y: 0.5 };
const DOTS = [10, 14];

// Google's own stops and shops would look like pins that do nothing.
const QUIET_STYLE = ['poi', 'transit'].map(featureType => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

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

function Overlays({ lines, pins, position, onPinPress }: MapProps): ReactElement {
  return (
    <>
      {lines?.map(({ id, points, color, dotted }) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={5}
          lineCap="round"
          lineDashPattern={dotted ? DOTS : undefined}
        />
      ))}
      {position && (
        <StillMarker coordinate={toLatLng(position)} accessibilityLabel="Your position">
          <PositionMark />
        </StillMarker>
      )}
      {pins?.map(pin => (
        <StillMarker
          // A new look needs a new marker, since each is drawn only once.
          key={[pin.id, pin.kind, pin.color, pin.selected].join()}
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
  const map = useRef<MapView>(null);
  const hasMoved = useRef(false);
  const [firstBox] = useState(() => cameraBox(camera));
  const [isReady, setReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);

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
    onViewportChange?.([
      southWest.longitude,
      southWest.latitude,
      northEast.longitude,
      northEast.latitude,
    ]);
  }

  // A still map gets no touches, so that a drag scrolls the screen. Its frame takes the tap.
  const Frame = interactive ? View : Pressable;

  return (
    <Frame
      style={StyleSheet.absoluteFill}
      {...(!interactive && { pointerEvents: 'box-only', onPress: () => onPress?.() })}
      accessible={!interactive}
      accessibilityLabel={props.accessibilityLabel}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHasSize(true)}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        provider={PROVIDER_GOOGLE}
        customMapStyle={QUIET_STYLE}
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
        <Overlays {...props} />
      </MapView>
    </Frame>
  );
}
