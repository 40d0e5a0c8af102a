INSERT INTO provinces (id, name, active, express_available) VALUES
  ('pinar-del-rio', 'Pinar del Río', true, false),
  ('artemisa', 'Artemisa', true, false),
  ('la-habana', 'La Habana', true, true),
  ('mayabeque', 'Mayabeque', true, false),
  ('matanzas', 'Matanzas', true, false),
  ('cienfuegos', 'Cienfuegos', true, false),
  ('villa-clara', 'Villa Clara', true, false),
  ('sancti-spiritus', 'Sancti Spíritus', true, false),
  ('ciego-de-avila', 'Ciego de Ávila', true, false),
  ('camaguey', 'Camagüey', true, false),
  ('las-tunas', 'Las Tunas', true, false),
  ('granma', 'Granma', true, false),
  ('holguin', 'Holguín', true, false),
  ('santiago-de-cuba', 'Santiago de Cuba', true, false),
  ('guantanamo', 'Guantánamo', true, false),
  ('isla-de-la-juventud', 'Isla de la Juventud', true, false);
--> statement-breakpoint
-- A common name is best found by walking the queue, and a rare one by its index.
-- The default sample is too small to tell which a name is.
ALTER TABLE "orders" ALTER COLUMN "search_text" SET STATISTICS 1000;
