import { createContext, type ReactNode, useEffect, useId } from 'react';
import { create } from 'zustand';

/**
 * iOS opens a modal over another only from inside it. So what may have to open at any moment is
 * put here, and every open sheet mounts it too.
 */
export const AboveSheets = createContext<ReactNode>(null);

const useMounted = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether this is the copy in the sheet opened last, and so the one that should draw. */
export function useIsTopmost(): boolean {
  const id = useId();
  useEffect(() => {
    useMounted.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useMounted.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  return useMounted(({ ids }) => ids.at(-1) === id);
}
