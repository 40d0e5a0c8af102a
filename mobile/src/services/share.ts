import Share from 'react-native-share';

/** False when no share sheet could be shown. Closing the sheet is no failure. */
export function openShareSheet(message: string): Promise<boolean> {
  return Share.open({ message, failOnCancel: false }).then(
    () => true,
    () => false,
  );
}
