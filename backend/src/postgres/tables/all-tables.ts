import { drizzle } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import type { Tables } from '../../store/store';
import { accountTables } from './accounts';
import { catalogTables } from './catalog';
import { orderTables } from './orders';
import { paymentTables } from './payments';
import { rewardTables } from './rewards';
import { shoppingTables } from './shopping';

// A connection keeps its tables, and so their prepared statements, between transactions.
const tablesByConnection = new WeakMap<Pool | PoolClient, Tables>();

export function tablesOn(connection: Pool | PoolClient): Tables {
  const tables = tablesByConnection.get(connection) ?? createTables(connection);
  tablesByConnection.set(connection, tables);
  return tables;
}

function createTables(client: Pool | PoolClient): Tables {
  const db = drizzle({ client, casing: 'snake_case' });
  return {
    ...accountTables(db),
    ...catalogTables(db),
    ...shoppingTables(db),
    ...orderTables(db),
    ...paymentTables(db),
    ...rewardTables(db),
  };
}
