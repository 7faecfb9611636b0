export { ApiError, errorMessage, isRefusal } from './api-error';
export { createCallUpQuery } from './call-up-query';
export { api } from './client';
export { checkConnection, useOnline } from './connection';
export { apiUrl, REQUEST_TIMEOUT_MS } from './http';
export {
  itemsOf,
  type PagedQuery,
  pagedQuery,
  refreshMatchingQueries,
  refreshQueries,
  type RouteQuery,
  routeQuery,
} from './queries';
export { fleeting, queryClient } from './query-client';
export { randomId } from './random-id';
export { onServerClock, serverNow, useClockSelector, useNow } from './server-clock';
export { type ApiMutation, useApiMutation } from './useApiMutation';
export { useDownload } from './useDownload';
export { meQuery, rememberMe, useMe } from './useMe';
export { useSchemaForm } from './useSchemaForm';
