/** Fastify answers with the status that an error carries. */
export class BankRefusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

export function known<Found>(record: Found | undefined): Found {
  if (!record) throw new BankRefusal(404, 'The server has not asked the bank for this');
  return record;
}
