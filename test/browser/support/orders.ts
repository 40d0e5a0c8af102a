import { button } from './screen';

export const orderRow = (page, { number }) => button(page, new RegExp(`^${number}`));
export const reorderButton = (page, { number }) => button(page, `Repetir pedido ${number}`);

export const timelineSteps = (page) =>
  page.getByRole('list', { name: /Recorrido del pedido|progress/ }).getByRole('listitem');

export const banner = (page) => page.getByRole('status').last().getByRole('button');
