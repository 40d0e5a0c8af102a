import { Linking } from 'react-native';

/** False when WhatsApp is not installed. `canOpenURL` cannot be trusted with that on Android. */
export function startWhatsAppChat(phone: string, text: string): Promise<boolean> {
  const url = `whatsapp://send?phone=${phone.replace(/\D/g, '')}&text=${encodeURIComponent(text)}`;
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}
