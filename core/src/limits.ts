const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  jsonBytes: 64 * KB,
  nameChars: 80,
  noteChars: 500,
  descriptionChars: 2000,
  supportMessageChars: 4000,
  lineQty: 20,
  cartLines: 100,
  recipients: 50,
  unpaidOrders: 10,
  paymentAttempts: 50,
  // A full cart at this price still fits the database's 32-bit amounts.
  priceCents: 999_999,
  productImages: 8,
  photoBytes: 15 * MB,
  photoPixels: 50_000_000,
  tableBytes: 5 * MB,
  tableRows: 10_000,
  pageSize: 100,
} as const;
