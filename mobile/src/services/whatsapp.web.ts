/** False when the browser refuses the new window. */
export function startWhatsAppChat(phone: string, text: string): Promise<boolean> {
  const chat = window.open(
    `https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`,
  );
  if (chat) chat.opener = null;
  return Promise.resolve(chat !== null);
}
