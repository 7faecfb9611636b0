export { BackScreen } from './BackScreen';
export { ConfirmSheet } from './ConfirmSheet';
export { FormScreen } from './FormScreen';
export { type MenuItem, MenuSheet } from './MenuSheet';
export { Screen } from './Screen';
export { Sheet } from './Sheet';
export { TabBar } from './TabBar';
export { TabScreen } from './TabScreen';
