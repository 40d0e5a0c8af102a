import type { Language } from '@jabita/core/preferences';
import { MINUTE } from '@jabita/core/time';
import { CODE_LIFE_MS } from './sign-in-codes';

const minutes = CODE_LIFE_MS / MINUTE;

const es = {
  addressTitle: 'Entra o crea tu cuenta',
  addressLead: 'Te mandamos un código de 6 cifras. No hace falta contraseña.',
  email: 'Tu correo',
  emailOrPhone: 'Tu correo o tu móvil',
  send: 'Enviar código',
  privacy: 'Privacidad',
  terms: 'Condiciones',
  codeTitle: 'Escribe tu código',
  sentTo: 'Lo mandamos a',
  sentAgainTo: 'Mandamos un código nuevo a',
  codeLead: `Vale por ${minutes} minutos, aunque salgas de aquí para leerlo.`,
  code: 'Código',
  enter: 'Entrar',
  sendAgain: 'Enviar otro código',
  changeAddress: 'Usar otra dirección',
  brokenTitle: 'Este enlace no sirve',
  brokenLead: 'Vuelve a Jabita y toca «Entrar o crear cuenta».',
  busyTitle: 'Ahora no podemos atenderte',
  busyLead: 'Espera un minuto y vuelve a probar.',
  tryAgain: 'Probar otra vez',
  mailSubject: 'es tu código de Jabita',
  mailHeading: 'Tu código para entrar',
  mailLead: `Vale por ${minutes} minutos. No se lo des a nadie. Si no lo pediste tú, no hagas nada.`,
  problems: {
    email_invalid: 'Revisa el correo. Debe ser como nombre@ejemplo.com.',
    address_invalid: 'Escribe un correo, o un móvil que empiece por el código de su país:',
    not_sent: 'No pudimos mandarte el código. Revisa la dirección y prueba otra vez.',
    not_sent_again: 'No pudimos mandarte otro código. El anterior todavía vale.',
    code_incomplete: 'El código tiene 6 cifras.',
    code_wrong: 'Ese no es el código. Revisa el último mensaje que te mandamos.',
    code_spent: 'Ese código ya no vale. Pide otro aquí abajo.',
    too_many_codes: 'Ya pediste 5 códigos en una hora. Espera un rato y vuelve a probar.',
    too_many_tries: 'Hubo 20 intentos fallidos en un día. Prueba otra vez mañana.',
  },
};

const en: typeof es = {
  addressTitle: 'Sign in or create your account',
  addressLead: 'We send you a 6-digit code. No password needed.',
  email: 'Your e-mail',
  emailOrPhone: 'Your e-mail or mobile number',
  send: 'Send code',
  privacy: 'Privacy',
  terms: 'Terms',
  codeTitle: 'Enter your code',
  sentTo: 'We sent it to',
  sentAgainTo: 'We sent a new code to',
  codeLead: `It works for ${minutes} minutes, even if you leave to read it.`,
  code: 'Code',
  enter: 'Sign in',
  sendAgain: 'Send again',
  changeAddress: 'Use another address',
  brokenTitle: 'This link does not work',
  brokenLead: 'Go back to Jabita and tap “Sign in or create account”.',
  busyTitle: 'We cannot sign you in right now',
  busyLead: 'Wait a minute and try again.',
  tryAgain: 'Try again',
  mailSubject: 'is your Jabita code',
  mailHeading: 'Your sign-in code',
  mailLead: `It works for ${minutes} minutes. Give it to no one. If you did not ask for it, do nothing.`,
  problems: {
    email_invalid: 'Check the address. It should look like name@example.com.',
    address_invalid:
      'Enter an e-mail address, or a mobile number that starts with its country code:',
    not_sent: 'We could not send your code. Check the address and try again.',
    not_sent_again: 'We could not send another code. The last one still works.',
    code_incomplete: 'The code has 6 digits.',
    code_wrong: 'That is not the code. Check the latest message we sent you.',
    code_spent: 'That code no longer works. Ask for another below.',
    too_many_codes: 'You have asked for 5 codes in an hour. Wait a while and try again.',
    too_many_tries: 'There were 20 wrong tries in a day. Try again tomorrow.',
  },
};

export const SIGN_IN_TEXTS: Record<Language, typeof es> = { es, en };

export type SignInProblem = keyof typeof es.problems;
