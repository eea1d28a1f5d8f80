import { t } from '@halto/contract';
import { useRef, type ReactElement } from 'react';
import type { MapPin, MapProps } from '../../../../mobile/src/device';
import { pinLayer, PinMark, PositionMark } from '../../../../mobile/src/device/MapMarks';
import { MapMarker } from './MapMarker';
import { useLibreMap } from './useLibreMap';

function Pin({ pin, onPress }: { pin: MapPin; onPress: MapProps['onPinPress'] }): ReactElement {
  const mark = <PinMark kind={pin.kind} color={pin.color} selected={pin.selected} />;

  return onPress ? (
    <button aria-label={pin.label} onClick={() => onPress(pin)}>
      {mark}
    </button>
  ) : (
    <div role="img" aria-label={pin.label}>
      {mark}
    </div>
  );
}

export function LibreMap(props: MapProps): ReactElement {
  const { pins, position, onPinPress } = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useLibreMap(container, props);

  return (
    <div ref={container}>
      {map && position && (
        <MapMarker map={map} point={position} layer={0}>
          <div role="img" aria-label={t('phone.yourPosition')}>
            <PositionMark />
          </div>
        </MapMarker>
      )}
      {map &&
        pins?.map(pin => (
          <MapMarker key={pin.id} map={map} point={pin} layer={pinLayer(pin)}>
            <Pin pin={pin} onPress={onPinPress} />
          </MapMarker>
        ))}
    </div>
  );
}
