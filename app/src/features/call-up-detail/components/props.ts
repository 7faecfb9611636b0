import type { CallUpDetail } from '@reforco/contract';
import type { StartTask } from '../tasks';

export interface SectionProps {
  callUp: CallUpDetail;
}

export interface ActingSectionProps extends SectionProps {
  start: StartTask;
}

export interface TaskSheetProps extends SectionProps {
  onClose: () => void;
}
