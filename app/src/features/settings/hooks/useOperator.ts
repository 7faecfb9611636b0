import type { Operator } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { operatorQuery } from '../api/settings-api';

export function useOperator(): UseQueryResult<Operator> {
  return useQuery(operatorQuery);
}
