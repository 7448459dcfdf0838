import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { prebuilt, read, ROOT } from './project';

// This is the tree-sitter-swift grammar. It checks syntax only.
registerDynamicLanguage({ swift });

/** The grammar either marks what it cannot read, or makes up an empty token to get past it. */
function faultyLines(source: string): number[] {
  const faults = (node: ReturnType<ReturnType<typeof parse>['root']>): number[] =>
    node.kind() === 'ERROR' || node.text() === '' ? [node.range().start.line + 1] : node.children().flatMap(faults);
  return faults(parse('swift', source).root());
}

const FOLDER = join(ROOT, 'app-intents');
const sources = Object.fromEntries(readdirSync(FOLDER).map((file) => [file, read(FOLDER, file)]));
const ours = Object.values(sources).join('\n');
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, found = '']) => found);

test('Swift: our files and the edited app delegate parse, and broken Swift does not', async () => {
  const delegate = read(await prebuilt, 'ios/VoiceShoppingList/AppDelegate.swift');
  for (const [file, source] of Object.entries({ ...sources, 'AppDelegate.swift': delegate })) {
    assert.deepEqual(faultyLines(source), [], `${file} has a syntax error`);
  }
  assert.notDeepEqual(faultyLines('struct A {\n  func b() { let = 1 }\n}'), []);
  assert.notDeepEqual(faultyLines('struct A {\n  func b() { c(1 }\n}'), []);
});

test('Swift: every Siri phrase names the app, or Xcode would drop it', () => {
  const phrases = captures(ours, /phrases: \[([^\]]*)\]/g).flatMap((list) => captures(list, /"(.*)"/g));
  assert.ok(phrases.length > 0);
  for (const phrase of phrases) assert.ok(phrase.includes('\\(.applicationName)'), phrase);
});

test('Swift: it dispatches the names and parameters that the app reads', () => {
  const dispatched = [...ours.matchAll(/dispatch\(name: "(\w+)"(?:, params: \["(\w+)")?/g)];
  const readers = ['entry-point', 'market-activity'].map((name) => read(ROOT, 'services', name, 'index.ios.ts')).join();
  assert.deepEqual(dispatched.map(([, name]) => name).sort(), ['add', 'capture', 'gotIt']);
  for (const [, name, parameter] of dispatched) {
    assert.match(readers, new RegExp(`\\b${name}: \\(.*${parameter ? `params: { ${parameter} }` : ''}`));
  }
});

test('Swift: the libraries still have the undocumented names that it relies on', () => {
  const library = (path: string): string => read(ROOT, 'node_modules', path);
  const [notification] = captures(ours, /Notification\.Name\("(\w+)"\)/g);
  assert.match(library('expo-widgets/ios/WidgetsModule.swift'), new RegExp(`onUserInteraction = "${notification}"`));
  assert.match(library('expo-widgets/ios/WidgetsEvents.swift'), /\["eventData": eventData\]/);
  assert.match(library('expo-widgets/ios/Widgets/AppIntent.swift'), /: LiveActivityIntent {[^]*"target": target/);
  assert.match(
    library('react-native/Libraries/AppDelegate/RCTRootViewFactory.h'),
    /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:.*;/,
  );
});
