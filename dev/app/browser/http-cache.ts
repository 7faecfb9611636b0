import { http } from '@/shared/api/http';

/**
 * Chromium's cache serializes concurrent requests for one URL across tabs. Without this header, one
 * user's long poll would wait for another's to end, and an alert could be 15 seconds late.
 */
export function bypassHttpCache(): void {
  http.defaults.headers.common['Cache-Control'] = 'no-cache';
}
