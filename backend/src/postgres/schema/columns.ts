import { bigserial, customType } from 'drizzle-orm/pg-core';

// Drizzle's own timestamp and jsonb columns cannot take null through a prepared statement.
export const instant = customType<{ data: Date; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text),
});

export const document = customType<{ data: unknown; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A row's place in the order of insertion, which a clock cannot give. */
export const sequenced = { seq: bigserial({ mode: 'number' }) };
