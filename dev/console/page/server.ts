import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Overview } from '../overview';

const REFRESH_MS = 700;

/** Does something, and gives the sentence that says what came of it. */
export type Command = () => Promise<string>;

export async function ask<Answer>(path: string, init?: RequestInit): Promise<Answer> {
  const response = await fetch(path, init);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

export function post<Answer>(path: string, body: object = {}): Promise<Answer> {
  const headers = { 'content-type': 'application/json' };
  return ask(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

export function useOverview(): UseQueryResult<Overview> {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => ask<Overview>('/overview'),
    refetchInterval: REFRESH_MS,
  });
}

export function useCommand(): UseMutationResult<string, Error, Command> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (command: Command) => command(),
    onSettled: () => client.invalidateQueries(),
  });
}
