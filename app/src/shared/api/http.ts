import { SECOND_MS, SERVER_TIME_HEADER } from '@reforco/contract';
import axios from 'axios';
import { noteServerTime } from './server-clock';

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

http.interceptors.response.use((response) => {
  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  if (typeof serverTime === 'string') noteServerTime(serverTime);
  return response;
});

export function setApiAddress(address: string): void {
  http.defaults.baseURL = address;
}

/** The whole address of a path on the API, such as a `photoUrl`. */
export function apiUrl(path: string): string {
  return http.getUri({ url: path });
}
