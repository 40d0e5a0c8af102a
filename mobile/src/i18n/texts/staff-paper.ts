import { bilingual } from '../bilingual';

export const staffPaper = bilingual(
  {
    print: 'Imprimir',
    failed: 'No pudimos abrir la impresión. Intenta de nuevo.',
    pickList: 'Lista de recogida',
    orders: { one: '1 pedido', other: '%{count} pedidos' },
    units: { one: '1 unidad', other: '%{count} unidades' },
    cold: 'Frío',
    receivedBy: 'Recibido por',
    signature: 'Firma',
    receivedAt: 'Fecha y hora',
  },
  {
    print: 'Print',
    failed: 'We could not start printing. Please try again.',
    pickList: 'Pick list',
    orders: { one: '1 order', other: '%{count} orders' },
    units: { one: '1 unit', other: '%{count} units' },
    cold: 'Cold',
    receivedBy: 'Received by',
    signature: 'Signature',
    receivedAt: 'Date and time',
  },
);
