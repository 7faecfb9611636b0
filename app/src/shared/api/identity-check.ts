import { create } from 'zustand';

type Waiter = (confirmed: boolean) => void;

const useWaiters = create<{ waiters: Waiter[] }>(() => ({ waiters: [] }));

/** Has the user asked for a fresh code, and resolves with whether they gave one. */
export function checkIdentity(): Promise<boolean> {
  return new Promise((resolve) => {
    useWaiters.setState(({ waiters }) => ({ waiters: [...waiters, resolve] }));
  });
}

export function finishIdentityCheck(confirmed: boolean): void {
  const { waiters } = useWaiters.getState();
  useWaiters.setState({ waiters: [] });
  waiters.forEach((resolve) => resolve(confirmed));
}

export function useIdentityCheckDue(): boolean {
  return useWaiters(({ waiters }) => waiters.length > 0);
}
