import { TABLE_PROBLEMS, type TableProblemCode } from '@jabita/core/table-problems';
import { bilingual } from '../bilingual';

// The API's own English, with its blanks marked as the translator marks them.
const API_PROBLEMS = Object.fromEntries(
  Object.entries(TABLE_PROBLEMS).map(([code, cause]) => [code, cause.replaceAll('{', '%{')]),
) as Record<TableProblemCode, string>;

/** What the catalog import and the bank statement both say about a file. */
export const tables = bilingual(
  {
    choose: 'Elegir archivo',
    chooseAnother: 'Elegir otro archivo',
    empty: 'El archivo está vacío. Descárgalo o guárdalo otra vez.',
    row: 'Fila %{row}',
    cell: 'Fila %{row}, columna «%{column}»',
    more: { one: 'Y 1 problema más.', other: 'Y %{count} problemas más.' },
    problem: {
      not_utf8: 'El archivo no es texto UTF-8. Envía el .xlsx, o guárdalo como «CSV UTF-8».',
      unreadable: 'El libro no se puede abrir. Guárdalo otra vez como .xlsx o «CSV UTF-8».',
      several_sheets: 'Hay tablas en varias hojas (%{value}). Envíalas de una en una.',
      formula_error: 'La fórmula de la celda %{value} da un error.',
      too_wide: 'La fila tiene más de %{limit} columnas.',
      broken_quotes: 'Hay unas comillas que no se cierran donde termina su celda.',
      missing_column: 'Falta la columna «%{value}».',
      unknown_column: 'No conocemos la columna «%{value}». Corrige su título o quítala.',
      duplicate_column: 'Dos columnas dan «%{value}». Quita una.',
      extra_cell: '«%{value}» no está bajo ningún título. Un texto con coma va entre comillas.',
      required: 'Falta este dato.',
      invalid: '«%{value}» no se puede guardar.',
      too_long: 'El texto pasa de %{limit} caracteres.',
      too_many: 'La lista pasa de %{limit} elementos.',
      too_small: '«%{value}» no llega al mínimo, que es %{limit}.',
      too_big: '«%{value}» pasa del máximo, que es %{limit}.',
      not_whole_number: '«%{value}» no es un número entero.',
      not_yes_or_no: '«%{value}» no es ni sí ni no.',
      amount_invalid: '«%{value}» no es un importe. Escríbelo como 19,50.',
      amount_ambiguous: '«%{value}» puede ser miles o decimales. Escríbelo como 1234,00 o 1,23.',
      wrong_currency: '«%{value}» está en otra moneda.',
      unknown_direction: '«%{value}» no dice si el dinero entró o salió.',
      duplicate: '«%{value}» ya está en una fila anterior.',
      unknown_sku:
        'Ningún producto tiene el SKU «%{value}». Uno nuevo necesita category, name_es, name_en, unit, price_eur y price_usd.',
      unknown_category: '«%{value}» no es una categoría.',
      picture_missing: '«%{value}» no está en la carpeta de fotos.',
      picture_unreadable: '«%{value}» no es una foto JPEG, PNG o WebP de un tamaño admitido.',
    } satisfies Record<TableProblemCode, string>,
  },
  {
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    empty: 'The file is empty. Download or save it again.',
    row: 'Row %{row}',
    cell: 'Row %{row}, column "%{column}"',
    more: { one: 'And 1 more problem.', other: 'And %{count} more problems.' },
    problem: API_PROBLEMS,
  },
);
