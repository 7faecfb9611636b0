import type { Page, PublicProfile, Review } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type ApiMutation, useApiMutation } from '@/shared/api';
import { profileQuery, reviewsQuery, unblock } from '../api/public-profile-api';

export function usePublicProfile(userId: string): UseQueryResult<PublicProfile> {
  return useQuery(profileQuery(userId));
}

export function useReviewsOf(userId: string): UseInfiniteQueryResult<InfiniteData<Page<Review>>> {
  return useInfiniteQuery(reviewsQuery(userId));
}

export function useUnblock(userId: string): ApiMutation<void> {
  return useApiMutation(() => unblock(userId));
}
