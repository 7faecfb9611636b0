export const lisbon = { lat: 38.7369, lng: -9.1427 };
export const porto = { lat: 41.1579, lng: -8.6291 };
export const pontaDelgada = { lat: 37.7412, lng: -25.6756 };

const KM_PER_DEGREE = 111.195;

export function kmNorthOf({ lat, lng }: typeof lisbon, km: number) {
  return { lat: lat + km / KM_PER_DEGREE, lng };
}
