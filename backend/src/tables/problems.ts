import { TABLE_PROBLEMS, type TableProblem } from '@jabita/core/table-problems';
import { ApiError } from '../http/api-error';

const LISTED_PROBLEMS = 100;
const QUOTED_CHARS = 80;

export type Problem = Omit<TableProblem, 'cause'>;
/** A problem that does not know its place yet. */
export type Fault = Omit<Problem, 'row' | 'column'>;

function explain({ column, value, ...problem }: Problem): TableProblem {
  const quoted = value?.slice(0, QUOTED_CHARS);
  const cause = TABLE_PROBLEMS[problem.problem]
    .replace('{limit}', String(problem.limit))
    .replace('{value}', () => quoted ?? '');
  return { ...problem, column: column.slice(0, QUOTED_CHARS), value: quoted, cause };
}

export function invalidTable(problems: Problem[]): ApiError {
  const rows = problems.slice(0, LISTED_PROBLEMS).map(explain);
  const lines = rows.map(
    ({ row, column, cause }) => `Row ${row}${column && `, ${column}`}: ${cause}`,
  );
  return new ApiError('invalid_table', { rows, total: problems.length }, lines.join('\n'));
}

export function invalidFile(fault: Fault, row = 1): ApiError {
  return invalidTable([{ row, column: '', ...fault }]);
}

export function refuseIfAny(problems: Problem[]): void {
  if (problems.length > 0) throw invalidTable(problems);
}
