// One download for them all: whatever two downloads share, the bundler gives to every visitor.
export { CatalogImportScreen } from './catalog-import/CatalogImportScreen';
export { CatalogScreen } from './catalog/CatalogScreen';
export { StaffOrderScreen } from './order/StaffOrderScreen';
export { PaymentsScreen } from './payments/PaymentsScreen';
export { ProductEditorScreen } from './product/ProductEditorScreen';
export { ProvincesScreen } from './provinces/ProvincesScreen';
export { QueueScreen } from './queue/QueueScreen';
export { StatementScreen } from './statement/StatementScreen';
