import type { RecognizerFault } from '../types';
import { PROCESSOR_NAME } from './audio';

interface MicrophoneListener {
  onFrame(frame: Float32Array): void;
  onFault(fault: RecognizerFault): void;
}

/** An open microphone that has sent nothing by now never will. */
const FIRST_FRAME_MS = 5000;

const FAULTS: Record<string, RecognizerFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'unavailable',
  NotSupportedError: 'unavailable',
  NotReadableError: 'interrupted',
};

/** Sends frames until the returned function is called, which releases the microphone whatever state it is in. */
export function openMicrophone(workletUrl: string, listener: MicrophoneListener): () => void {
  let isOpen = true;
  let context: AudioContext | undefined;
  let stream: MediaStream | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  const release = (): void => stream?.getTracks().forEach((track) => track.stop());
  const report = (fault: RecognizerFault): void => {
    if (isOpen) listener.onFault(fault);
  };

  async function requestStream(): Promise<MediaStream> {
    stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, autoGainControl: true, echoCancellation: false, noiseSuppression: false },
    });
    // The permission prompt can outlast the capture.
    if (!isOpen) release();
    // A phone call mutes the track without ending it.
    for (const track of stream.getTracks()) track.onended = track.onmute = () => report('interrupted');
    return stream;
  }

  async function open(): Promise<void> {
    context = new AudioContext();
    const [granted] = await Promise.all([requestStream(), context.audioWorklet.addModule(workletUrl)]);
    if (!isOpen) return;
    watchdog = setTimeout(() => report('failed'), FIRST_FRAME_MS);
    const node = new AudioWorkletNode(context, PROCESSOR_NAME, { channelCount: 1, channelCountMode: 'explicit' });
    node.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      clearTimeout(watchdog);
      if (isOpen) listener.onFrame(data);
    };
    // The node puts out silence. Safari only runs one that leads to the speakers.
    context.createMediaStreamSource(granted).connect(node).connect(context.destination);
    await context.resume();
  }

  open().catch((error: Error) => report(FAULTS[error.name] ?? 'failed'));

  return () => {
    if (!isOpen) return;
    isOpen = false;
    clearTimeout(watchdog);
    release();
    void context?.close();
  };
}
