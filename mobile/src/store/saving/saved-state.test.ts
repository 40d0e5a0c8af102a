import { readFileSync } from 'node:fs';
import { profile } from '@jabita/core/api/accounts';
import { cartLine } from '@jabita/core/api/cart';
import { product, province } from '@jabita/core/api/catalog';
import { checkout, order, orderDetail, orderEvent } from '@jabita/core/api/orders';
import { recipient } from '@jabita/core/api/recipients';
import { beforeEach, expect, test, vi } from 'vitest';
import { selectCartLines, selectFavorites } from '../cart';
import { selectProvince } from '../catalog';
import { selectUnanswered } from '../checkout';
import { selectOrders, selectOrdersReadAt } from '../orders';
import { ordersApi } from '../orders-api';
import { selectProfile } from '../profile';
import { recipientsApi } from '../recipients-api';
import { SavedState } from './saved-state';

// A phone's storage, a key and its text on each line. Never change it: add a file for a new format.
const FIRST_FORMAT = readFileSync(new URL('test/saved-by-0.1.tsv', import.meta.url), 'utf8');
const ANA = '5fe6adb7-4ace-4030-a335-3efa78e5c3a8';

const phone = vi.hoisted(() => new Map());
vi.mock('../../services/storage', () => ({
  storage: {
    keys: async () => [...phone.keys()],
    read: async (key) => phone.get(key),
    remove: async (keys) => keys.forEach((key) => phone.delete(key)),
  },
}));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

beforeEach(() => {
  for (const line of FIRST_FORMAT.trim().split('\n')) phone.set(...line.split('\t'));
});

test('what the first release saved opens whole, in the shapes that screens now expect', async () => {
  const state = await new SavedState(ANA).load();
  const answerOf = (endpoint, arg) => endpoint.select(arg)(state).data;
  const { id, number } = order.parse(selectOrders(state)[0]);
  const caridad = recipient.parse(answerOf(recipientsApi.endpoints.recipients)[0]);

  expect(number).toBe('JBRKH6VS');
  expect(selectOrdersReadAt(state)).toBe(1799412821898);
  expect(orderDetail.parse(answerOf(ordersApi.endpoints.order, id)).totalCents).toBe(1700);
  expect(orderEvent.parse(answerOf(ordersApi.endpoints.orderEvents, id)[0]).kind).toBe('placed');
  expect(province.parse(selectProvince(state)).name).toBe('La Habana');
  expect(product.parse(selectFavorites(state)[0])).toMatchObject({ unit: '2 lb', active: true });
  expect(state.choices).toMatchObject({ recipientId: caridad.id, redeemPoints: true });
  expect(state.device).toEqual({ appearance: 'dark', language: 'es', currency: 'EUR' });
});

test('what the first release had not yet sent is still waiting to go', async () => {
  const state = await new SavedState(ANA).load();
  const { idempotencyKey, body } = selectUnanswered(state);

  expect(cartLine.parse(selectCartLines(state)[0]).qty).toBe(2);
  expect(profile.parse(selectProfile(state)).appearance).toBe('dark');
  expect(idempotencyKey).toBe('20d7382f-19d2-492e-b9b7-cb82af4c3e39');
  expect(checkout.parse(body).expectedTotalCents).toBe(900);
});

test("opening another account removes all but the device's own part", async () => {
  const state = await new SavedState('visitor').load();

  expect(selectOrders(state)).toEqual([]);
  expect(selectProvince(state).name).toBe('La Habana');
  expect([...phone.keys()].filter((key) => key.includes(ANA))).toEqual([]);
});
