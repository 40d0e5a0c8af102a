// One download for both: whatever two downloads share, the bundler gives to every visitor.
export { StaffOrderScreen } from '../order/StaffOrderScreen';
export { QueueScreen } from './QueueScreen';
