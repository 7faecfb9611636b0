/** On every answer: the server's clock as an ISO instant. The app takes "now" from it. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const IDEMPOTENCY_HEADER = 'idempotency-key';
