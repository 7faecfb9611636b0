import { isInPortugal, type Point, SECOND_MS } from '@reforco/contract';
import * as Location from 'expo-location';

export type LocationProblem = 'denied' | 'unknown' | 'abroad';

/** Indoors a phone may never get a fix, and expo-location would wait for ever. */
const LONGEST_WAIT_MS = 15 * SECOND_MS;

function currentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const wait = setTimeout(() => reject(new Error('No position in time')), LONGEST_WAIT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(wait));
  });
}

export async function locateDevice(): Promise<Point | LocationProblem> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await currentPosition();
    const point = { lat: coords.latitude, lng: coords.longitude };
    return isInPortugal(point) ? point : 'abroad';
  } catch {
    return 'unknown';
  }
}
