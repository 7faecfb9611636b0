export { useHasMap } from './MapGround';
export { PinMap } from './PinMap';
export { PinPicker } from './PinPicker';
export { boxOf } from './projection';
export type { MapPin } from './usePinMap';
export { VenuePreview } from './VenuePreview';
