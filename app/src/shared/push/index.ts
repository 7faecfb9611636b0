export { PushWarning } from './PushWarning';
export { usePush } from './usePush';
