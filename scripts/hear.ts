// Reads JSON Lines that name recordings, and answers each with one line. See docs/speech.md.
import { createInterface } from 'node:readline';
import { array, object, string } from 'yup';
import { parseSpeech } from '../core/speech';
import { listenTo } from './support/listen';

const REQUEST = object({ file: string().required(), stores: array(string().required()) })
  .label('the line')
  .strict();

async function answer(line: string): Promise<object> {
  const { file, stores = [] } = REQUEST.validateSync(JSON.parse(line));
  const transcript = await listenTo(file, stores);
  const { items, off } = parseSpeech(transcript, { stores });
  return { transcript: transcript.text, items, ...(off.length > 0 && { off }) };
}

async function main(): Promise<void> {
  let number = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    number++;
    if (!line.trim()) continue;
    const reply = await answer(line.trim()).catch((error: Error) => ({ error: `Line ${number}: ${error.message}` }));
    console.log(JSON.stringify(reply, (key, value) => (key === 'span' ? undefined : value)));
  }
}

void main();
