import type { NewReview, Review } from '@reforco/contract';
import { api } from '@/shared/api';

export function sendReview(callUpId: string, body: NewReview): Promise<Review> {
  return api('review', { params: { id: callUpId }, body });
}
