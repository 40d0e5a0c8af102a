import { bilingual } from '../bilingual';

export const account = bilingual(
  {
    name: 'Tu nombre',
    nameQuestion: '¿Cómo te llamas?',
    addName: 'Añade tu nombre',
    changeName: 'Cambiar tu nombre',
    nameHint: 'Como te llaman en casa',
    staff: 'Equipo de Jabita',
    visitor: 'Envía a los tuyos desde donde estés',
    recipients: {
      zero: 'Guarda las direcciones de tu familia',
      one: '1 dirección en Cuba',
      other: '%{count} direcciones en Cuba',
    },
    rewards: { zero: 'Invita y gana puntos', one: '1 punto', other: '%{count} puntos' },
    settings: 'Apariencia, idioma y más',
    support: 'Te atendemos a cualquier hora',
    provinces: 'Pausas, avisos y entrega exprés',
  },
  {
    name: 'Your name',
    nameQuestion: 'What is your name?',
    addName: 'Add your name',
    changeName: 'Change your name',
    nameHint: 'What they call you at home',
    staff: 'Jabita staff',
    visitor: 'Send to your family from wherever you are',
    recipients: {
      zero: 'Save your family’s addresses',
      one: '1 address in Cuba',
      other: '%{count} addresses in Cuba',
    },
    rewards: { zero: 'Invite friends and earn points', one: '1 point', other: '%{count} points' },
    settings: 'Appearance, language and more',
    support: 'We are here round the clock',
    provinces: 'Pauses, notices and express delivery',
  },
);
