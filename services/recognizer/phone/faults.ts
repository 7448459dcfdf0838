import type { ExpoSpeechRecognitionErrorEvent } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { RecognizerFault } from '../types';

/** Android's ERROR_LANGUAGE_UNAVAILABLE: supported, but not downloaded. */
const NOT_DOWNLOADED = 13;

/** Null for what the library calls an error but is only the end of speech. */
export function faultOf({ error, code }: ExpoSpeechRecognitionErrorEvent, isStopping: boolean): RecognizerFault | null {
  const isAndroid = Platform.OS === 'android';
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
      return isAndroid ? 'denied' : 'unavailable';
    case 'language-not-supported':
      return code === NOT_DOWNLOADED ? 'language-missing' : 'unavailable';
    case 'interrupted':
    case 'busy':
      return 'interrupted';
    case 'audio-capture':
      // iOS also gives this name to every error that the library does not know.
      return isAndroid ? 'interrupted' : 'failed';
    default:
      return 'failed';
  }
}
