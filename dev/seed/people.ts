import type { Currency } from '@jabita/core/money';
import type { ProvinceId } from '@jabita/core/provinces';
import { LOGINS } from '../logins';

export interface SampleSender {
  name: string;
  address: string;
  currency: Currency;
  invitedBy?: SampleSender;
}

export interface Household {
  sender: SampleSender;
  fullName: string;
  phone: string;
  provinceId: ProvinceId;
  municipality: string;
  street: string;
  references?: string;
  altName?: string;
  altPhone?: string;
}

function sender(name: string, currency: Currency, invitedBy?: SampleSender): SampleSender {
  return { name, address: `${name.toLowerCase()}@jabita.test`, currency, invitedBy };
}

const yanelis = { ...sender('Yanelis', 'EUR'), address: LOGINS.sender };
const osmany = sender('Osmany', 'USD', yanelis);
const dayana = sender('Dayana', 'EUR', yanelis);
const yoandri = sender('Yoandri', 'USD');
const marlen = sender('Marlen', 'EUR');
const reinier = sender('Reinier', 'USD');
const odalys = sender('Odalys', 'EUR');

/** Whoever invites stands before those they invited. */
export const SENDERS = { yanelis, osmany, dayana, yoandri, marlen, reinier, odalys };

function household(
  sentBy: SampleSender,
  fullName: string,
  phone: string,
  [provinceId, municipality, street]: [ProvinceId, string, string],
): Household {
  return { sender: sentBy, fullName, phone, provinceId, municipality, street };
}

export const HOUSEHOLDS = {
  caridad: {
    ...household(yanelis, 'Caridad Fuentes', '52345678', [
      'la-habana',
      'Plaza de la Revolución',
      'Calle 17 #1058 e/ 12 y 14, Vedado',
    ]),
    references: 'Casa amarilla con puerta azul, frente a la bodega',
    altName: 'Nereida, la vecina',
    altPhone: '55550101',
  },
  eusebio: household(yanelis, 'Eusebio Fuentes', '55550102', [
    'matanzas',
    'Cárdenas',
    'Calzada #462 e/ Ruiz y Laborde',
  ]),
  ramon: household(osmany, 'Ramón Leyva', '55550103', [
    'la-habana',
    'Marianao',
    'Ave. 51 #11420 e/ 114 y 116',
  ]),
  nieves: household(osmany, 'Nieves Leyva', '55550104', ['holguin', 'Gibara', 'Independencia #27']),
  mirta: household(marlen, 'Mirta Solís', '55550105', [
    'la-habana',
    'Cerro',
    'Primelles #308, apto. 4',
  ]),
  aurelio: household(marlen, 'Aurelio Solís', '55550106', [
    'pinar-del-rio',
    'Viñales',
    'Carretera a El Moncada km 2½',
  ]),
  lazara: household(yoandri, 'Lázara Montalvo', '55550107', [
    'la-habana',
    'Centro Habana',
    'Neptuno #761 (altos)',
  ]),
  migdalia: household(yoandri, 'Migdalia de la Caridad Hechavarría', '55550108', [
    'santiago-de-cuba',
    'Santiago de Cuba',
    'San Félix #553',
  ]),
  orlando: household(reinier, 'Orlando Pupo', '55550109', ['la-habana', 'Regla', 'Maceo #214']),
  xiomara: household(reinier, 'Xiomara Pupo', '55550110', ['camaguey', 'Florida', 'Martí S/N']),
  fefa: household(odalys, 'Josefa Cabrera', '55550111', ['la-habana', 'Playa', 'Calle 70 #1905']),
  tomas: household(odalys, 'Tomás Cabrera', '55550112', [
    'villa-clara',
    'Santa Clara',
    'Colón #118',
  ]),
} satisfies Record<string, Household>;
