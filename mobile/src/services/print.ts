import type { Html } from '@jabita/core/html';
import { printAsync } from 'expo-print';

const MARGIN_POINTS = 34;
const MARGINS = {
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
  left: MARGIN_POINTS,
};

/** Opens the system's print dialog, which can also save a PDF. */
export async function print({ markup }: Html): Promise<void> {
  try {
    await printAsync({ html: markup, margins: MARGINS });
  } catch (error) {
    // iOS reports a dialog that was closed as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
