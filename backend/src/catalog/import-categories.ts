import { requiredText, wholeNumber } from '@jabita/core/api/fields';
import { fieldErrorsOf } from '@jabita/core/field-errors';
import { LIMITS } from '@jabita/core/limits';
import * as z from 'zod/mini';
import type { Transaction } from '../store/store';
import { faultOf } from '../tables/cell-formats';
import { refuseIfAny } from '../tables/problems';
import { readRecords, type Records } from '../tables/read-records';

const categoryCells = z.object({
  id: requiredText(LIMITS.nameChars),
  name_es: requiredText(LIMITS.nameChars),
  name_en: requiredText(LIMITS.nameChars),
  sort: z.optional(z.pipe(z.coerce.number(), wholeNumber(0, LIMITS.tableRows))),
  picture: z.optional(z.string()),
});

export function readCategoryTable(bytes: Buffer): Promise<Records> {
  return readRecords(bytes, 'id', Object.keys(categoryCells.shape));
}

export async function saveCategoryTable(
  tx: Transaction,
  { records, locate }: Records,
  imageIds: Map<string, string>,
): Promise<void> {
  const stored = await tx.categories.all();
  const problems = records.flatMap(({ problem }) => problem ?? []);

  for (const { row, cells } of records.filter(({ problem }) => !problem)) {
    const { data, error } = categoryCells.safeParse(Object.fromEntries(cells));
    for (const [column, refusal] of Object.entries(fieldErrorsOf(error?.issues ?? []))) {
      problems.push(locate(row, column, { ...faultOf(refusal), value: cells.get(column) }));
    }
    if (!data) continue;

    const before = stored.find(({ id }) => id === data.id);
    await tx.categories.save({
      id: data.id,
      nameEs: data.name_es,
      nameEn: data.name_en,
      sort: data.sort ?? before?.sort ?? row,
      imageId: imageIds.get(data.picture ?? '') ?? before?.imageId ?? null,
    });
  }
  refuseIfAny(problems);
}
