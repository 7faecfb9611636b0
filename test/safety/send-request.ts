import { pathOf, type RouteName, routes } from '@reforco/contract';
import type { Client, Json } from '../support/client';

export interface RouteRequest {
  params?: Json;
  query?: Json;
  body?: Json;
}

export function sendRequest(client: Client, routeName: RouteName, request: RouteRequest = {}) {
  const path = `${pathOf(routeName, request.params)}?${new URLSearchParams(request.query)}`;
  return client.request(routes[routeName].method, path, request.body);
}
