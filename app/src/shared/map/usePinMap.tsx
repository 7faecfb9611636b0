import { type Box, boxAround, isInBox, type Point } from '@reforco/contract';
import { useMemo, useState } from 'react';
import type { Camera, MapMarker, MapSurfaceProps } from '@/shared/adapters';
import { canSplit, type Cluster, clusterPins } from './clustering';
import { ClusterLook, PinLook } from './markers';
import { boxOf, cameraOver, offsetPoint, project, type Size, widened, zoomOf } from './projection';
import { useMapStrings } from './strings';

/** The least distance from a selected marker's centre to the docked cards, in screen points. */
const MARKER_CLEARANCE = 32;

export interface MapPin extends Point {
  id: string;
  /** The few characters that the pin shows. */
  text: string;
  /** What a screen reader says of it. */
  label: string;
}

export interface PinMapOptions {
  pins: readonly MapPin[];
  home: Point;
  radiusKm: number;
  selectedIds: readonly string[];
  /** One id for a pin, every member of a cluster that cannot be split, none for the bare map. */
  onSelect: (ids: string[]) => void;
  onViewChange?: (view: Box) => void;
}

interface PinMapState {
  surface: Omit<MapSurfaceProps, 'label'>;
  recentre: () => void;
  /** Pans the selected pin into the top `visibleHeight` points of the map, unless it is there. */
  revealSelectedPin: (visibleHeight: number) => void;
}

export function usePinMap(options: PinMapOptions, size: Size): PinMapState {
  const { pins, home, radiusKm, selectedIds, onSelect, onViewChange } = options;
  const t = useMapStrings();
  const reach = boxAround(home, radiusKm);
  const [camera, setCamera] = useState<Camera>(() => cameraOver(reach, size));
  const [view, setView] = useState<Box | null>(null);
  const zoom = view ? zoomOf(view, size) : camera.zoom;
  const clusters = useMemo(() => clusterPins(pins, zoom), [pins, zoom]);
  const drawnArea = widened(view ?? reach, 0.25);
  const selectedIdSet = new Set(selectedIds);

  function openCluster(cluster: Cluster<MapPin>): void {
    if (!canSplit(cluster)) return onSelect(cluster.map(({ id }) => id));
    const clusterCamera = cameraOver(widened(boxOf(cluster), 0.25), size);
    onSelect([]);
    setCamera({ ...clusterCamera, zoom: Math.max(clusterCamera.zoom, zoom + 1) });
  }

  function revealSelectedPin(visibleHeight: number): void {
    const pin = pins.find(({ id }) => selectedIdSet.has(id));
    if (!pin) return;
    const { centre } = view ? cameraOver(view, size) : camera;
    const pinY = size.height / 2 + project(pin, zoom).y - project(centre, zoom).y;
    if (pinY + MARKER_CLEARANCE <= visibleHeight) return;
    setCamera({ centre: offsetPoint(pin, (size.height - visibleHeight) / 2, zoom), zoom });
  }

  function buildMarker(cluster: Cluster<MapPin>): MapMarker {
    const [first] = cluster;
    const count = cluster.length;
    const selected = cluster.some(({ id }) => selectedIdSet.has(id));
    const Look = count > 1 ? ClusterLook : PinLook;
    const { text, label } =
      count > 1 ? { text: String(count), label: t('cluster', { count }) } : first;
    return {
      key: `${first.id} ${text} ${selected}`,
      point: first,
      look: <Look text={text} selected={selected} />,
      onTop: selected,
      action: { label, onPress: () => openCluster(cluster) },
    };
  }

  return {
    surface: {
      camera,
      markers: clusters.filter(([first]) => isInBox(first, drawnArea)).map(buildMarker),
      onPress: () => onSelect([]),
      onSettle(box) {
        setView(box);
        onViewChange?.(box);
      },
    },
    recentre: () => setCamera(cameraOver(reach, size)),
    revealSelectedPin,
  };
}
