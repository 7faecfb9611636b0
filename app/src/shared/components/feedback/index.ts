export { EmptyState } from './EmptyState';
export { FailedState } from './FailedState';
export { PagedList } from './PagedList';
export { QueryView, shownData } from './QueryView';
export { useReportSavedAt } from './saved-copy';
export { showToast } from './show-toast';
export { Skeleton, SkeletonCards } from './Skeleton';
export { Toasts } from './Toasts';
