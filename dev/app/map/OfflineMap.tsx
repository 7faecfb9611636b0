import './map.css';
import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapSurfaceProps } from '@/shared/adapters';
import { colors } from '@/shared/theme';
import { createMap } from './create-map';
import { OfflineMarker } from './OfflineMarker';

/** Portugal's coast and place names, drawn with no network. */
export function OfflineMap(props: MapSurfaceProps): ReactElement {
  const { label, camera, markers, still = false, onSettle, onPress } = props;
  const frame = useRef<HTMLDivElement>(null);
  const [opening] = useState(camera);
  const [map, setMap] = useState<L.Map | null>(null);

  const press = useEffectEvent(({ lat, lng }: L.LatLng) => onPress?.({ lat, lng }));
  const settle = useEffectEvent((view: L.LatLngBounds) =>
    onSettle?.({
      west: view.getWest(),
      south: view.getSouth(),
      east: view.getEast(),
      north: view.getNorth(),
    }),
  );

  useEffect(() => {
    if (!frame.current) return undefined;
    const created = createMap(frame.current, still);
    created.on('click', ({ latlng }) => press(latlng));
    created.on('moveend', () => created.getSize().x > 0 && settle(created.getBounds()));
    setMap(created.setView(opening.centre, opening.zoom));
    return () => void created.remove();
  }, [opening, still]);

  useEffect(() => {
    if (camera !== opening) map?.setView(camera.centre, camera.zoom);
  }, [map, camera, opening]);

  return (
    <div
      ref={frame}
      role="group"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.page }}
    >
      {map && markers.map((marker) => <OfflineMarker key={marker.key} map={map} marker={marker} />)}
    </div>
  );
}
