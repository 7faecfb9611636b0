import type { Box, Point } from '@reforco/contract';
import type { ReactElement } from 'react';

export interface Camera {
  centre: Point;
  /** As web maps count it: the world is 256 points wide at 0, and doubles with each step. */
  zoom: number;
}

export interface MapMarker {
  /** Changes whenever the look does, since a surface may draw each look only once. */
  key: string;
  point: Point;
  /** Drawn centred on the point. */
  look: ReactElement;
  onTop?: boolean;
  action?: { label: string; onPress: () => void };
}

/** The ground that the app's own pins stand on. It fills its parent. */
export interface MapSurfaceProps {
  label: string;
  /** The map moves whenever it is given another camera object. */
  camera: Camera;
  markers: MapMarker[];
  /** A picture, which takes no gestures. */
  still?: boolean;
  /** Reports what is in view once the map has come to rest. */
  onSettle?: (view: Box) => void;
  /** A tap that is not on a marker. */
  onPress?: (point: Point) => void;
}
