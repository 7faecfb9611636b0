import { create } from 'zustand';

/** This phone's push token: undefined until the Notifier answers, null if push is denied. */
export const usePush = create<{ token?: string | null }>(() => ({}));
