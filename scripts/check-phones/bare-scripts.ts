// iOS runs two scripts in JavaScriptCore, which has the language and nothing else. So does a new `vm` context.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { createContext, runInContext, type Context } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { siriReply } from '../../services/entry-point/siri-reply';
import type { LiveActivityProps } from '../../services/market-activity/live-activity-layout';
import { inAdvance, prebuilt, read, ROOT, run, SCRATCH } from './project';

interface Element {
  type: string;
  props: { children?: Element | (Element | null)[]; text?: string; target?: string };
}

const RUNTIME = join(SCRATCH, 'widgets.js');
const runtimeBuilt = inAdvance(run('expo-widgets/scripts/build-bundle.mjs', [ROOT, 'ios', RUNTIME]));

function bareContext(script: string): Context {
  const context = createContext();
  runInContext(script, context);
  return context;
}

/** The string that the app's Babel preset makes of the layout function. */
function layoutSource(): string {
  const caller = { name: 'metro', platform: 'ios' };
  const compiled = transformFileSync(join(ROOT, 'services/market-activity/live-activity-layout.tsx'), { caller });
  const exports: { liveActivityLayout?: unknown } = {};
  runInContext(compiled?.code ?? '', createContext({ exports, require: () => ({}) }));
  assert.ok(typeof exports.liveActivityLayout === 'string');
  return exports.liveActivityLayout;
}

const flatten = (element: Element | null | undefined): Element[] =>
  element ? [element, ...[element.props.children].flat().flatMap(flatten)] : [];

test("Live Activity: the layout renders in expo-widgets' runtime, with a button that names the item", async () => {
  await runtimeBuilt;
  const context = bareContext(`${read(RUNTIME)}\n;globalThis.__expoWidgetLayout = (${layoutSource()});`);
  const drawable = read(ROOT, 'node_modules/expo-widgets/ios/Widgets/ViewRenderer.swift');

  for (const amount of ['2%', null]) {
    const card = { token: 'line-1', name: 'milk', amount, caption: 'grocer · remaining 2', actionLabel: 'Got it' };
    const props: LiveActivityProps = { card, colors: { ground: 'purple', text: 'white', accent: 'green' } };
    const sections: Record<string, Element> = JSON.parse(JSON.stringify(context.__expoWidgetRender(props, {})));

    for (const name of ['banner', 'expandedBottom']) {
      const elements = flatten(sections[name]).map((element) => element.props);
      assert.deepEqual(
        elements.flatMap(({ text }) => text ?? []),
        [card.name, card.amount, card.caption, card.actionLabel].filter(Boolean),
      );
      assert.deepEqual(
        elements.flatMap(({ target }) => target ?? []),
        [card.token],
      );
    }
    for (const { type } of Object.values(sections).flatMap(flatten)) {
      assert.ok(drawable.includes(`case "${type}":`), `A Live Activity cannot draw ${type}`);
    }
  }
});

test('Siri: the bundled parser runs on its own and answers as the source does', async () => {
  const swift = read(ROOT, 'app-intents/AddItemsIntent.swift');
  const [, resource, global = '', method = ''] =
    /forResource: "(\w+)"[^]*objectForKeyedSubscript\("(\w+)"\)[^]*invokeMethod\("(\w+)"/.exec(swift) ?? [];
  const reply = bareContext(read(await prebuilt, `ios/VoiceShoppingList/${resource}.js`))[global][method];

  assert.equal(reply('Milk the two percent one eggs and shampoo from the pharmacy'), 'Added 3 items.');
  for (const text of ['', 'Jalapeños, ½ lb of ham and 7 Up 🛒', 'serial from cost go', 'mac and cheese, '.repeat(40)]) {
    assert.equal(reply(text), siriReply(text));
  }
});
