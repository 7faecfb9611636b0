const LULL_MS = 250;
const LONGEST_BURST_MS = 2000;

type Listener<Item> = (items: Item[]) => void;

/** Listens to `source`, and passes on as one, newest first, all that comes in quick succession. */
export function inBursts<Item>(
  source: (listener: Listener<Item>) => () => void,
  onBurst: Listener<Item>,
): () => void {
  let burst: { items: Item[]; endsBy: number } | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = source((arrived) => {
    const items = [...arrived, ...(burst?.items ?? [])];
    const endsBy = burst?.endsBy ?? Date.now() + LONGEST_BURST_MS;
    const end = (): void => {
      burst = undefined;
      onBurst(items);
    };
    burst = { items, endsBy };
    clearTimeout(timer);
    timer = setTimeout(end, Math.min(LULL_MS, endsBy - Date.now()));
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
