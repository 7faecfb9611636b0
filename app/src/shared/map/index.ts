export { useHasMap } from './MapGround';
export { PinMap } from './PinMap';
export { PinPicker } from './PinPicker';
export type { MapPin } from './usePinMap';
export { VenuePreview } from './VenuePreview';
