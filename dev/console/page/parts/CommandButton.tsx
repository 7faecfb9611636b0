import type { ComponentProps, ReactElement } from 'react';
import { type Command, useCommand } from '../server';

type CommandButtonProps = ComponentProps<'button'> & { does: Command };

export function CommandButton({ does, ...button }: CommandButtonProps): ReactElement {
  const { mutate, isPending } = useCommand();
  return <button {...button} disabled={isPending} onClick={() => mutate(does)} />;
}
