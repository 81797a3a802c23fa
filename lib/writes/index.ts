export { applyPendingWrites } from './applyPendingWrites';
export { enqueueWrite, enqueueWrites } from './enqueueWrites';
export { canApplyOperation, invertOperation } from './operations';
