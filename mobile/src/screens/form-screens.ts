// Every screen that leads to a validated form, as one download. zod and react-hook-form must stay
// in here, since the web bundler gives whatever two downloads share to every visitor at the start.
export { RecipientFormScreen } from './sender/recipients/RecipientFormScreen';
export { SupportScreen } from './sender/support/SupportScreen';
export { CatalogImportScreen } from './staff/catalog-import/CatalogImportScreen';
export { CatalogScreen } from './staff/catalog/CatalogScreen';
export { StaffOrderScreen } from './staff/order/StaffOrderScreen';
export { PaymentsScreen } from './staff/payments/PaymentsScreen';
export { ProductEditorScreen } from './staff/product/ProductEditorScreen';
export { ProvincesScreen } from './staff/provinces/ProvincesScreen';
export { QueueScreen } from './staff/queue/QueueScreen';
export { StatementScreen } from './staff/statement/StatementScreen';
