import L from 'leaflet';
import { colors, fontFamilies } from '@/shared/theme';
import portugal from '../../../server/src/matching/places/portugal.json';

const towns = portugal.towns.map(([name, lat, lng]) => ({
  name: String(name),
  point: L.latLng(Number(lat), Number(lng)),
}));

type Town = (typeof towns)[number];

/** Larger places come first, and a name is left out where it would crowd one already chosen. */
function townsWithRoom(map: L.Map): Town[] {
  const view = map.getBounds().pad(0.2);
  const taken: L.Bounds[] = [];
  return towns.filter(({ name, point }) => {
    if (!view.contains(point)) return false;
    const centre = map.project(point);
    const reach = L.point(name.length * 3 + 12, 20);
    const room = L.bounds(centre.subtract(reach), centre.add(reach));
    return !taken.some((other) => other.overlaps(room)) && taken.push(room);
  });
}

function labelFor({ name, point }: Town): L.Marker {
  const html = Object.assign(document.createElement('span'), {
    textContent: name,
    ariaHidden: 'true',
  });
  html.style.cssText = `position: absolute; translate: -50% 0; white-space: nowrap;
    color: ${colors.grey}; font: 11px ${fontFamilies.semibold}`;
  return L.marker(point, {
    icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}

export function showPlaceNames(map: L.Map): void {
  const labels = L.layerGroup().addTo(map);
  map.on('moveend', () => {
    labels.clearLayers();
    for (const town of townsWithRoom(map)) labels.addLayer(labelFor(town));
  });
}
