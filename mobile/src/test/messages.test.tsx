import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { launch, openLink, press, quit, see, seeNo, tellApp } from './app';
import { listenToSystem, phone } from './phone/phone';
import { regular, senderWithOrder } from './shop';

const TRACKING = 'Ayuda con este pedido';

describe('notifications', () => {
  const notifier = {
    register: async () => 'this-phone',
    onStatus: (listener) => listenToSystem('push', listener).remove,
  };
  const tapOn = (request) => ({ notification: { request } });
  const isRegistered = (sender) =>
    waitFor(async () => expect((await sender.get('/me')).pushToken).toBe('this-phone'));

  test('a build with no Notifier asks for nothing', async () => {
    const { sender, order } = await senderWithOrder('paid');
    await launch({ person: sender, path: `orders/${order.id}` });
    await see(TRACKING);
    await seeNo('Activar los avisos');

    openLink('settings');
    await press(/^Avisos de tus pedidos/, 'switch');
    await press(/^Avisos de tus pedidos/, 'switch');

    await screen.findByRole('switch', { checked: true });
    expect(phone.permissions.notifications).toBe('undetermined');
  });

  test('once allowed, news becomes a notification, and a tap opens its order', async () => {
    const { sender, order } = await senderWithOrder('paid');
    await launch({ person: sender, path: `orders/${order.id}`, notifier });
    await press('Activar los avisos');
    await isRegistered(sender);
    await press('Atrás');
    await see(/Recibimos el pago/);
    await seeNo(TRACKING);

    tellApp('push', { orderId: order.id, status: 'out_for_delivery' });

    await waitFor(() => expect(phone.notifications.size).toBe(1));
    const shown = phone.notifications.get(order.id);
    expect(shown.content).toMatchObject({
      title: `Pedido ${order.number}`,
      body: 'En camino a casa de Caridad',
    });
    expect(phone.channels.get(shown.trigger?.channelId)?.name).toBe(
      Platform.select({ android: 'Tus pedidos' }),
    );
    tellApp('onDidReceiveNotificationResponse', tapOn(shown));
    await see(TRACKING);
  });

  test('a tap that starts the app opens its order, and is then forgotten', async () => {
    const { sender, order } = await senderWithOrder('paid');
    phone.permissions.notifications = 'granted';
    await launch({ person: sender, notifier });
    await isRegistered(sender);
    quit();

    phone.tappedNotification = tapOn({ content: { data: { orderId: order.id } } });
    await launch({ notifier });

    await see(TRACKING);
    expect(phone.tappedNotification).toBeNull();
  });

  test('once denied, Settings explains, and notices when the phone allows them', async () => {
    const { sender } = await senderWithOrder('paid');
    phone.answer = 'denied';
    await launch({ person: sender, path: 'settings', notifier });

    await press('Avisarme también aquí');
    await see(/^Tu teléfono bloquea los avisos/);
    await press('Abrir ajustes del teléfono');
    expect(phone.opened).toEqual(['settings']);

    phone.permissions.notifications = 'granted';
    tellApp('change', 'active');
    await seeNo(/^Tu teléfono bloquea los avisos/);
    await isRegistered(sender);
  });
});

describe('other apps', () => {
  test('an invitation goes to the share sheet, or else to the clipboard', async () => {
    const { referralUrl } = regular.profile;
    await launch({ person: regular, path: 'rewards' });

    await press('Compartir código');
    await waitFor(() => expect(phone.shared[0].message).toContain(referralUrl));
    expect(phone.clipboard).toBe('');

    NativeModules.RNShare.open.mockRejectedValueOnce(new Error('No share sheet'));
    await press('Compartir código');
    await see(/^Invitación copiada/);
    expect(phone.clipboard).toContain(referralUrl);
  });

  test('WhatsApp opens with the tracking link for the recipient, and the number for support', async () => {
    const { sender, order } = await senderWithOrder('paid');
    phone.schemes.push('whatsapp');
    await launch({ person: sender, path: `orders/${order.id}` });

    await press('Avisar a Caridad');
    await press('Ayuda con este pedido');
    await press('Escribir por WhatsApp');

    expect(phone.opened.map((url) => Object.fromEntries(new URL(url).searchParams))).toEqual([
      { phone: '5352345678', text: expect.stringContaining(order.trackingUrl) },
      { phone: expect.stringMatching(/^\d+$/), text: expect.stringContaining(order.number) },
    ]);
  });

  test('without WhatsApp, the message can be copied and support takes mail', async () => {
    const { sender, order } = await senderWithOrder('paid');
    await launch({ person: sender, path: `orders/${order.id}` });

    await press('Avisar a Caridad');
    await press('Copiar el mensaje');
    await seeNo('Copiar el mensaje');
    expect(phone.clipboard).toContain(order.trackingUrl);

    await press('Ayuda con este pedido');
    await press('Escribir por WhatsApp');
    await see(/Escríbenos aquí/);
    await screen.findByDisplayValue(order.number);
  });
});
