import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/shared/api/http';

type Reply =
  { status?: number; data?: unknown; headers?: Record<string, string> } | 'lost' | 'held';

/** Answers the app's requests in place of the network, and gives the list of those it has seen. */
export function scriptServer(
  replyTo: (call: string, request: InternalAxiosRequestConfig) => Reply,
) {
  const seen: InternalAxiosRequestConfig[] = [];
  http.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      seen.push(config);
      const reply = replyTo(`${config.method!.toUpperCase()} ${config.url}`, config);
      if (reply === 'lost') return reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
      if (reply === 'held')
        return config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      const response = { status: 200, statusText: '', data: '', headers: {}, config, ...reply };
      if (response.status < 300) resolve(response);
      else reject(new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response));
    });
  return seen;
}

export const refusal = (status: number, code: string) => ({
  status,
  data: { code, message: `Refused: ${code}` },
});
