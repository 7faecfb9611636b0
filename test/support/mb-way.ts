export const MB_WAY_PHONE = '912345678';

/** Returns the body of `POST /payments` that pays `callUp` by MB Way. */
export function buildMbWayPayment(callUp: { id: string }) {
  return { callUpId: callUp.id, method: 'mbway', phone: MB_WAY_PHONE };
}
