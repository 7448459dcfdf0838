import { createPhoneRecognizer } from './phone/phone-recognizer';
import type { Recognizer } from './types';

/** The system's own recognizer, used only where it cannot fall back to a server. */
export const recognizer: Recognizer = createPhoneRecognizer();
