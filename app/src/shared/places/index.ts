export { homeOf, type NamedPoint } from './named-point';
export { PlaceField } from './PlaceField';
export { PlaceSearch } from './PlaceSearch';
export { usePlaceName } from './usePlaceName';
