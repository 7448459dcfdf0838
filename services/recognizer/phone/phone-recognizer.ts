import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Listening, Recognizer, RecognizerFault, RecognizerListener } from '../types';
import { findLanguage, type Language } from './language';
import { Results } from './results';
import { startSession, type Session } from './session';

/** A recognizer that gives up sooner than this is broken, and starting it again would only spin. */
const SHORTEST_SESSION_MS = 1000;

async function mayRecord(): Promise<boolean> {
  // Asking when it is already granted still sends an Android app to the background for a moment.
  if ((await speech.getMicrophonePermissionsAsync()).granted) return true;
  // Not requestPermissionsAsync, which on iOS also asks for leave to send speech to Apple.
  return (await speech.requestMicrophonePermissionsAsync()).granted;
}

/** The library leaves the audio session active, so music that it paused would stay paused. */
function releaseAudio(): void {
  if (Platform.OS !== 'ios') return;
  try {
    speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // A call has the session already.
  }
}

export function createPhoneRecognizer(): Recognizer {
  let known: Language | null = null;
  let latest: Listening | null = null;
  let lastSession: Session | null = null;

  async function language(): Promise<Language> {
    if (known?.status !== 'ready') known = await findLanguage();
    return known;
  }

  function listen(hints: readonly string[], listener: RecognizerListener): Listening {
    latest?.stop();
    const results = new Results();
    let shownText = '';
    let state: 'opening' | 'listening' | 'stopping' | 'over' = 'opening';
    let session: Session | null = null;
    const isWanted = (): boolean => state === 'opening' || state === 'listening';

    function finish(fault: RecognizerFault | null): void {
      if (state === 'over') return;
      state = 'over';
      listener.onFinal(results.transcript, fault);
    }

    const open = (locale: string): Session =>
      startSession(locale, hints, {
        onStart() {
          if (state !== 'opening') return;
          state = 'listening';
          listener.onListening();
        },
        onLevel(level) {
          if (state === 'listening') listener.onLevel(level);
        },
        onResult(result, isFinal) {
          results.hear(result, isFinal);
          const { transcript } = results;
          if (state !== 'over' && transcript.text !== shownText) listener.onPartial(transcript);
          shownText = transcript.text;
        },
      });

    async function capture(): Promise<RecognizerFault | null> {
      const found = await language();
      if (found.status !== 'ready') return found.status;
      if (isWanted() && !(await mayRecord())) return 'denied';
      await lastSession?.ended;

      // The system ends a session at a long pause, but only the person ends a capture.
      while (isWanted()) {
        const startedAt = Date.now();
        lastSession = session = open(found.locale);
        const fault = await session.ended;
        results.keepPartial();
        releaseAudio();
        if (fault) return fault;
        if (isWanted() && Date.now() - startedAt < SHORTEST_SESSION_MS) return 'failed';
      }
      return null;
    }

    capture()
      .catch((): RecognizerFault => 'failed')
      .then((fault) => {
        // The language may have been removed since it was looked up.
        if (fault) known = null;
        finish(fault);
      });

    latest = {
      stop() {
        if (!isWanted()) return;
        state = 'stopping';
        if (session) session.stop();
        else queueMicrotask(() => finish(null));
      },
      cancel() {
        state = 'over';
        session?.cancel();
      },
    };
    return latest;
  }

  return {
    warmUp: () => void language(),
    listen,
    async downloadLanguage() {
      const found = await language();
      if (found.status === 'language-missing')
        await speech.androidTriggerOfflineModelDownload({ locale: found.locale });
    },
  };
}
