/** Push is denied on this path, so that no banner covers the target of a tap. */
export function buildCallUpPath({ id }: { id: string }) {
  return `/c/${id}?push=denied`;
}
