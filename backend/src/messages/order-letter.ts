import type { TransferAccount } from '@jabita/core/api/payments';
import { CUBA_ZONE, formatDayAndTime } from '@jabita/core/dates';
import { appPaths } from '@jabita/core/links';
import { formatMoney } from '@jabita/core/money';
import { isFailedAttempt } from '@jabita/core/order-moves';
import { isUnpaid } from '@jabita/core/order-status';
import { nameIn, type Language } from '@jabita/core/preferences';
import { firstName } from '@jabita/core/text';
import { transferAccountFor } from '../settings/offered-methods';
import type { Settings } from '../settings/settings';
import type { EventRow, OrderItemRow, OrderRow } from '../store/orders';
import type { RefundRow } from '../store/payments';
import type { Message, MessageRow } from './message';
import { ORDER_TEXTS, type Topic } from './order-texts';

function topicOf(event: EventRow): Topic {
  if (event.kind === 'missing_items') return 'missing_items';
  if (event.by === 'expiry') return 'expired';
  return isFailedAttempt(event) ? 'attempt_failed' : event.status;
}

/** Writes to a sender about one order, in their language. */
export class OrderLetter {
  private readonly texts: (typeof ORDER_TEXTS)[Language];

  constructor(
    private readonly settings: Settings,
    private readonly order: OrderRow,
    private readonly language: Language,
  ) {
    this.texts = ORDER_TEXTS[language];
  }

  aboutEvent(event: EventRow): Message {
    const { texts, order } = this;
    const topic = topicOf(event);
    // Mail can be held up for days, and must not ask for money that the order no longer takes.
    if (isUnpaid(event.status) && !isUnpaid(order.status)) {
      return { ...this.about(topic, []), paragraphs: [texts.nothingToPay] };
    }

    const { cents = 0, points = 0 } = event.givenBack ?? {};
    const news = [
      cents > 0 && texts.moneyBack(this.money(cents)),
      points > 0 && texts.pointsBack(points),
      topic === 'delivered' && order.pointsEarned > 0 && texts.pointsEarned(order.pointsEarned),
    ];
    return {
      ...this.about(
        topic,
        news.filter((line) => line !== false),
      ),
      quote: event.note,
      facts: topic === 'awaiting_transfer' ? this.transferDetails() : this.missingItems(event),
      receipt: topic === 'paid' ? { title: texts.receipt, rows: this.receipt() } : undefined,
    };
  }

  aboutStrayMoney({ amountCents, currency }: RefundRow): Message {
    return this.about('stray_money', [this.texts.moneyBack(this.money(amountCents, currency))]);
  }

  private about(topic: Topic, news: string[]): Message {
    const { texts, order, language } = this;
    const wording = texts.topics[topic];
    const subheading = `${texts.labels.order} ${order.number}`;
    const lead = wording.lead({
      recipient: firstName(order.addressSnapshot?.fullName ?? ''),
      payBy: formatDayAndTime(order.payBy, language, CUBA_ZONE),
      expectedBy: order.expectedBy ? formatDayAndTime(order.expectedBy, language, CUBA_ZONE) : '',
    });
    return {
      language,
      subject: `${subheading}: ${wording.heading}`,
      heading: wording.heading,
      subheading,
      paragraphs: [lead, ...news],
      link: {
        label: texts.labels.open,
        url: `${this.settings.appUrl}/${appPaths.order(order.id)}`,
      },
    };
  }

  private transferDetails(): MessageRow[] {
    const { order, texts } = this;
    const account = transferAccountFor(this.settings, order.paymentMethod, order.currency);
    return [
      ...Object.entries({ ...account }).map(([field, value]) => ({
        label: texts.labels[field as keyof TransferAccount],
        value,
      })),
      { label: texts.labels.reference, value: order.number, strong: true },
      { label: texts.labels.amount, value: this.money(order.totalCents), strong: true },
    ];
  }

  private missingItems({ givenBack }: EventRow): MessageRow[] {
    return this.order.items.flatMap((item) => {
      const missing = givenBack?.items.find(({ productId }) => productId === item.productId);
      return missing ? [this.itemRow({ ...item, qty: missing.qty })] : [];
    });
  }

  private receipt(): MessageRow[] {
    const { items, deliveryFeeCents, discountCents, totalCents } = this.order;
    const { labels } = this.texts;
    return [
      ...items.map((item) => this.itemRow(item)),
      { label: labels.delivery, value: this.money(deliveryFeeCents) },
      ...(discountCents > 0 ? [{ label: labels.points, value: this.money(-discountCents) }] : []),
      { label: labels.total, value: this.money(totalCents), strong: true },
    ];
  }

  private itemRow(item: OrderItemRow): MessageRow {
    return {
      label: `${item.qty} × ${nameIn(this.language, item)} (${item.unit})`,
      value: this.money(item.qty * item.unitPriceCents),
    };
  }

  private money(cents: number, currency: string = this.order.currency): string {
    return formatMoney(cents, currency, this.language);
  }
}
