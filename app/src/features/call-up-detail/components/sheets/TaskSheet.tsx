import type { ReactElement } from 'react';
import type { Task } from '../../tasks';
import type { TaskSheetProps } from '../props';
import { ApplySheet } from './ApplySheet';
import { CancelSheet } from './CancelSheet';
import { ConfirmMatchSheet } from './ConfirmMatchSheet';
import { LeaveSheet } from './LeaveSheet';
import { RaiseSheet } from './RaiseSheet';
import { RemoveSheet } from './RemoveSheet';
import { ReplaceSheet } from './ReplaceSheet';
import { AnswerSheet, ProblemSheet } from './StatementSheets';

export function TaskSheet({ task, ...sheet }: TaskSheetProps & { task: Task }): ReactElement {
  switch (task.kind) {
    case 'apply':
      return <ApplySheet {...sheet} />;
    case 'leave':
      return <LeaveSheet application={task.application} {...sheet} />;
    case 'remove':
      return <RemoveSheet application={task.application} {...sheet} />;
    case 'cancel':
      return <CancelSheet {...sheet} />;
    case 'raise':
      return <RaiseSheet {...sheet} />;
    case 'replace':
      return <ReplaceSheet {...sheet} />;
    case 'confirm':
      return <ConfirmMatchSheet bookings={task.bookings} {...sheet} />;
    case 'dispute':
      return <ProblemSheet booking={task.booking} {...sheet} />;
    case 'answer':
      return <AnswerSheet dispute={task.dispute} {...sheet} />;
  }
}
