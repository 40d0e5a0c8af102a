import { openShopWithPeople } from '../../test/shop';

/** A sender with the gateway's page open for an order of 45.00, less any points they have. */
export async function atTheGateway(senderChoices) {
  const cast = await openShopWithPeople(senderChoices);
  const order = await cast.sender.placeOrder({ redeemPoints: true });
  return { ...cast, order, attempt: await cast.sender.startPaying(order) };
}
