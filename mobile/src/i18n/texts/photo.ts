import { bilingual } from '../bilingual';

export const photo = bilingual(
  {
    camera: 'Tomar foto',
    library: 'Elegir foto',
    problem: {
      denied: 'Jabita no tiene permiso para usar la cámara. Dáselo en los ajustes del teléfono.',
      unreadable: 'No pudimos leer esa foto. Prueba con otra, o guárdala como JPEG.',
    },
  },
  {
    camera: 'Take photo',
    library: 'Choose photo',
    problem: {
      denied: 'Jabita is not allowed to use the camera. Allow it in your phone’s settings.',
      unreadable: 'We could not read that photo. Try another, or save it as JPEG.',
    },
  },
);
