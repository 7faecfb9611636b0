/**
 * Returns the first eight digits of `paymentId` as `#3F2A-91BC`. The provider holds the full id as
 * the merchant reference, so the digits match there too. The `#` keeps it text in a spreadsheet.
 */
export function formatPaymentReference(paymentId: string): string {
  return `#${paymentId.slice(0, 4)}-${paymentId.slice(4, 8)}`.toUpperCase();
}
