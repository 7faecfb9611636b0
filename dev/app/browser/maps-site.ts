import type { Destination } from '@/shared/adapters';

export async function openMapsSite({ lat, lng }: Destination): Promise<void> {
  window.open(`https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`, '_blank', 'noopener');
}
