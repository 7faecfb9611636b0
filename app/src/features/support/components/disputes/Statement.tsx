import type { DisputeCase, Role } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Quote } from '@/shared/components/ui';
import { useLiveTimeFormat } from '@/shared/time';
import { useDisputeStrings } from './strings';

export const sides = ['organizer', 'athlete'] as const;
export const sideTones = { organizer: 'cyan', athlete: 'grey' } as const;

interface StatementProps {
  dispute: DisputeCase;
  side: Role;
  numberOfLines?: number;
}

export function Statement({ dispute, side, numberOfLines }: StatementProps): ReactElement {
  const t = useDisputeStrings();
  const time = useLiveTimeFormat();
  const field = side === 'organizer' ? 'reason' : 'answer';
  const text = dispute[field];
  const source = t(text === null ? 'noAnswer' : field, {
    name: dispute[side].displayName,
    when: time.ago(dispute.createdAt),
  });
  return (
    <Quote source={source} sourceTone={sideTones[side]} text={text} numberOfLines={numberOfLines} />
  );
}
