import L from 'leaflet';
import { colors, fontFamilies } from '@/shared/theme';
import coast from './coast.json';
import { showPlaceNames } from './place-names';

const land = coast.rings.map((ring) => [
  ring.split(' ').map((pair) => pair.split(',').map(Number) as L.LatLngTuple),
]);

export function createMap(frame: HTMLElement, still: boolean): L.Map {
  const map = L.map(frame, {
    minZoom: 4,
    maxZoom: 18,
    zoomSnap: 0.25,
    preferCanvas: true,
    zoomControl: false,
    attributionControl: false,
    // Leaflet's zoom animation throws if the map is removed before it ends.
    zoomAnimation: false,
    keyboard: !still,
  });
  L.polygon(land, {
    color: colors.outline,
    opacity: 0.4,
    weight: 1,
    fillColor: colors.raised,
    fillOpacity: 0.8,
    interactive: false,
  }).addTo(map);
  showPlaceNames(map);

  const credit = L.control.attribution({ prefix: '© OpenStreetMap contributors, GeoNames' });
  Object.assign(credit.addTo(map).getContainer()?.style ?? {}, {
    background: colors.page,
    color: colors.quiet,
    font: `9px ${fontFamilies.regular}`,
    padding: '1px 12px 1px 4px',
  });

  // A screen that lies under another is measured as empty, and keeps the view that it had.
  const resizing = new ResizeObserver(() => frame.clientWidth > 0 && map.invalidateSize());
  resizing.observe(frame);
  return map.on('unload', () => resizing.disconnect());
}
