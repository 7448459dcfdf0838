import { execSync } from 'node:child_process';

test('npm run parse answers every line, also after a bad one', () => {
  const input = ['{"text":"2 lemons from costco","stores":["Costco"]}', '{oops', '{"text":3}', '{"name":"milk"}'].join(
    '\r\n',
  );
  const replies = execSync('npm run -s parse', { input }).toString().trim().split('\n');
  expect(replies.map((line) => JSON.parse(line))).toEqual([
    {
      items: [{ name: 'lemons', amount: '2', store: 'Costco', category: 'produce', iconKey: 'lemon' }],
      truncated: false,
    },
    { error: expect.stringMatching(/^Line 2: /) },
    { error: 'Line 3: expected an object with a string "text" or "name"' },
    { category: 'dairy', iconKey: 'milk' },
  ]);
}, 60_000);
