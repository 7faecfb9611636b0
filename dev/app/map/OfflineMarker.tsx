import L from 'leaflet';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '@/shared/adapters';

const centred = 'absolute flex w-max -translate-x-1/2 -translate-y-1/2';

/** Leaflet positions an empty element, and React draws the app's own look into it. */
export function OfflineMarker({ map, marker }: { map: L.Map; marker: MapMarker }): ReactElement {
  const { point, look, onTop, action } = marker;
  const { lat, lng } = point;
  const [holder] = useState(() => document.createElement('div'));

  useEffect(() => {
    const placed = L.marker([lat, lng], {
      icon: L.divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      zIndexOffset: onTop ? 1000 : 0,
      keyboard: false,
    }).addTo(map);
    return () => void placed.remove();
  }, [map, holder, lat, lng, onTop]);

  return createPortal(
    action ? (
      <button
        type="button"
        aria-label={action.label}
        onClick={(event) => {
          // Leaflet would go on to report a click on the bare map.
          event.stopPropagation();
          action.onPress();
        }}
        className={`${centred} cursor-pointer border-0 bg-transparent p-0`}
      >
        {look}
      </button>
    ) : (
      <div className={`${centred} pointer-events-none`}>{look}</div>
    ),
    holder,
  );
}
