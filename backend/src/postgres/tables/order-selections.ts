import { getTableColumns, sql } from 'drizzle-orm';
import type { OrderItemRow } from '../../store/orders';
import { orders } from '../schema/orders';

type ItemValues = [string, string, string, string, boolean, string | null, number, number, number];

function itemOf(values: ItemValues): OrderItemRow {
  const [productId, nameEs, nameEn, unit, keepCold, imageId, unitPriceCents, qty, missingQty] =
    values;
  return { productId, nameEs, nameEn, unit, keepCold, imageId, unitPriceCents, qty, missingQty };
}

export const orderWithItems = {
  ...getTableColumns(orders),
  // As arrays, since field names would double what there is to parse.
  items: sql`(
    select json_agg(json_build_array(
      product_id, name_es, name_en, unit, keep_cold, image_id, unit_price_cents, qty, missing_qty
    ) order by position)
    from order_items where order_id = orders.id
  )`.mapWith((items: ItemValues[]) => items.map(itemOf)),
};

const { id, number, status, totalCents, currency, createdAt } = orders;
export const orderSummary = { id, number, status, totalCents, currency, createdAt };
