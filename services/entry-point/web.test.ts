async function open(address) {
  const page = { url: new URL(address, 'https://lists.example') };
  globalThis.location = page.url;
  globalThis.history = { replaceState: (_state, _title, path) => (page.url = new URL(path, page.url)) };
  jest.resetModules();
  const commands = [];
  require('./index').entryPoint.onCommand(async (command) => commands.push(command));
  await new Promise((resolve) => setTimeout(resolve));
  return { commands, address: page.url.href };
}

test('a link is delivered once, and a reload does not repeat it', async () => {
  const { commands, address } = await open('/add?text=milk');
  expect(commands).toEqual([{ kind: 'propose', text: 'milk' }]);
  expect((await open(address)).commands).toEqual([]);
});

test('an invite keeps its address', async () => {
  expect(await open('/join/abc#secret')).toEqual({ commands: [], address: 'https://lists.example/join/abc#secret' });
});
