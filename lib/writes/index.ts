export { applyPendingWrites } from './applyPendingWrites';
export { enqueueWrites } from './enqueueWrites';
export { canApplyOperation, invertOperation } from './operations';
