export interface GatewaySettings {
  url: string;
  apiKey: string;
  webhookSecret: string;
}

export interface TransferSettings {
  holder: string;
  iban: string | null;
  usAccount: { routingNumber: string; accountNumber: string } | null;
  zelleRecipient: string | null;
}

export interface SmsSettings {
  urlTemplate: string;
  callingCodes: string[];
}

export interface Settings {
  databaseUrl: string;
  /** Like every address here, it has no trailing slash. */
  publicUrl: string;
  /** Where the web app is served, for links and for the return from a payment. */
  appUrl: string;
  /** The only addresses that sign-in sends an authorization code to. */
  redirectUris: string[];
  secretKey: string;
  smtpUrl: string;
  mailFrom: string;
  supportEmail: string;
  supportWhatsapp: string | null;
  operatorName: string;
  host: string;
  port: number;
  trustProxy: string;
  gateway: GatewaySettings | null;
  transfers: TransferSettings | null;
  sms: SmsSettings | null;
}
