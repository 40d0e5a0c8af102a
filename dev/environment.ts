/** The settings of a practice shop, apart from its addresses. None of them is a secret. */
export const PRACTICE_SETTINGS = {
  SECRET_KEY: 'a-practice-key-that-guards-nothing-real',
  MAIL_FROM: 'Jabita <pedidos@jabita.test>',
  SUPPORT_EMAIL: 'ayuda@jabita.test',
  SUPPORT_WHATSAPP: '+13055550100',
  OPERATOR_NAME: 'Envíos Jabita',
  GATEWAY_API_KEY: 'practice-gateway-key',
  GATEWAY_WEBHOOK_SECRET: `whsec_${Buffer.from('a practice webhook secret').toString('base64')}`,
  TRANSFER_HOLDER: 'Envíos Jabita',
  TRANSFER_IBAN: 'ES00 0000 0000 0000 0000 0000',
  TRANSFER_US_ROUTING: '000000000',
  TRANSFER_US_ACCOUNT: '0000 0000 00',
  ZELLE_RECIPIENT: 'pagos@jabita.test',
};
