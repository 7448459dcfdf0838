import type { ExpoSpeechRecognitionErrorEvent } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognizerFault } from '../types';

/** Android's ERROR_LANGUAGE_UNAVAILABLE: supported, but not downloaded. */
const NOT_DOWNLOADED = 13;
/** Android's ERROR_AUDIO, as when a call takes the microphone. */
const RECORDING_LOST = 3;
/** The same on iOS, where errors have no code. */
const INPUT_BUSY = 'The audio input is busy';

/** Null for what the library calls an error but is only the end of speech. */
export function faultOf(
  { error, code, message }: ExpoSpeechRecognitionErrorEvent,
  isStopping: boolean,
): RecognizerFault | null {
  switch (error) {
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'client':
      // Android answers a stop just after speech with this, in place of a final result.
      return isStopping ? null : 'failed';
    case 'not-allowed':
      return 'denied';
    case 'service-not-allowed':
      return Platform.OS === 'android' ? 'denied' : 'dictation-off';
    case 'language-not-supported':
      return code === NOT_DOWNLOADED ? 'language-missing' : 'unavailable';
    case 'interrupted':
    case 'busy':
      return 'interrupted';
    case 'audio-capture':
      // The library also gives this name to a recognizer that would not start, and to errors that it does not know.
      return code === RECORDING_LOST || message === INPUT_BUSY ? 'interrupted' : 'failed';
    default:
      return 'failed';
  }
}
