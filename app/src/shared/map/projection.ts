import type { Box, Point } from '@reforco/contract';
import type { Camera } from '@/shared/adapters';

export interface Size {
  width: number;
  height: number;
}

const WORLD_WIDTH = 256;

/** Zooms come in steps, so that panning never regroups the clusters. */
const ZOOM_STEP = 0.25;

export const zooms = { country: 6, town: 12, pitch: 17 };

/** Web Mercator: where a point lies, in screen points from the world's top left corner. */
export function project({ lat, lng }: Point, zoom: number): { x: number; y: number } {
  const scale = WORLD_WIDTH * 2 ** zoom;
  const stretched = Math.atanh(Math.sin((lat * Math.PI) / 180));
  return { x: scale * (lng / 360 + 0.5), y: scale * (0.5 - stretched / (2 * Math.PI)) };
}

/** Returns the point that is drawn `offsetY` screen points below `point` at `zoom`. */
export function offsetPoint(point: Point, offsetY: number, zoom: number): Point {
  const worldY = (project(point, zoom).y + offsetY) / (WORLD_WIDTH * 2 ** zoom);
  const latRadians = Math.asin(Math.tanh((0.5 - worldY) * 2 * Math.PI));
  return { lat: (latRadians * 180) / Math.PI, lng: point.lng };
}

export function zoomOf({ west, east }: Box, { width }: Size): number {
  const exact = Math.log2((360 * width) / (WORLD_WIDTH * (east - west)));
  return Math.round(exact / ZOOM_STEP) * ZOOM_STEP;
}

export function boxOf(points: readonly Point[]): Box {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}

/** A box with a margin on every side, given as a share of its own size. */
export function widened({ west, south, east, north }: Box, share: number): Box {
  const across = (east - west) * share;
  const down = (north - south) * share;
  return { west: west - across, south: south - down, east: east + across, north: north + down };
}

/** The closest camera that has the whole box in view. */
export function cameraOver({ west, south, east, north }: Box, { width, height }: Size): Camera {
  const topLeft = project({ lat: north, lng: west }, 0);
  const bottomRight = project({ lat: south, lng: east }, 0);
  const room = Math.min(width / (bottomRight.x - topLeft.x), height / (bottomRight.y - topLeft.y));
  return {
    centre: { lat: (south + north) / 2, lng: (west + east) / 2 },
    zoom: Math.min(zooms.pitch, Math.floor(Math.log2(room) / ZOOM_STEP) * ZOOM_STEP),
  };
}
