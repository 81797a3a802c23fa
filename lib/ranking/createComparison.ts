import type { Comparison } from '@/types/comparison';

type AnswerFields = Omit<Comparison, 'deleted' | 'deletedReason' | 'updatedAt' | 'updatedBy'>;

/** Returns an active comparison whose first version is (`createdAt`, `deviceId`). */
export function createComparison(fields: AnswerFields): Comparison {
  return {
    ...fields,
    deleted: false,
    deletedReason: null,
    updatedAt: fields.createdAt,
    updatedBy: fields.deviceId,
  };
}
