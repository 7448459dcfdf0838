import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseList } from '.';
import { readCorpus } from '../../bench/support/corpus';
import { scoreLists } from '../../bench/support/score';
import { summary } from './testing/summary';

const read = (path) => readFileSync(join(__dirname, path), 'utf8');
const rowsOf = (name) =>
  read(`testing/${name}.jsonl`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test.each(['parser', 'meaning', 'pasted'].flatMap(rowsOf))('$kind: $text', (row) => {
  expect(scoreLists([row]).misses).toEqual([]);
});

test.each(['meaning', 'pasted'])('the tuning corpus: %s', (name) => {
  expect(scoreLists(readCorpus('tuning', name)).misses).toEqual([]);
});

test('finds most items in what a recognizer heard', () => {
  expect(scoreLists(rowsOf('heard')).found).toBeGreaterThan(0.85);
});

describe('docs/what-you-can-say.md', () => {
  const examples = read('../../docs/what-you-can-say.md')
    .split(/\r?\n\r?\n/)
    .filter((block) => /^\| (Say|Type) /.test(block))
    .flatMap((table) =>
      table
        .split('\n')
        .slice(2)
        .map((row) => {
          const [, text, result] = row.split('|').map((cell) => cell.trim());
          return { text: text.replaceAll('⏎', '\n'), result, spoken: table.startsWith('| Say') };
        }),
    );

  test.each(examples)('$text', ({ text, result, spoken }) => {
    expect(summary(text, { spoken, stores: ['Costco', "Trader Joe's"] })).toBe(result);
  });
});

test.each([
  ['edit my shopping list to include rice', 'rice'],
  ['somebody ate all the oreos, add them to my list', 'oreos'],
  ['remind me to buy cheese tomorrow at 5 pm', 'cheese'],
  ['stick butter on the list', 'butter'],
  ['I need running shoes and gel inserts', 'running shoes; gel inserts'],
  ['toilet paper, 6 rolls', 'toilet paper (6 rolls)'],
  ['6 whole cloves', 'whole cloves (6)'],
  ['2 can openers', 'can openers (2)'],
  ['8 6-inch corn tortillas', '6-inch corn tortillas (8)'],
  ['milk (2%), eggs (12), soap (Costco)', 'milk (2%); eggs (12); soap @Costco'],
  ['Dr. Pepper. 1 1/2 lb. ham', 'Dr. Pepper; ham (1 1/2 lb)'],
  ['boneless, skinless chicken thighs', 'boneless, skinless chicken thighs'],
  ['tape from Target, no, from Costco', 'tape @Costco'],
  ['from Costco, tape from Target, eggs from Walmart', 'tape @Target; eggs @Walmart'],
  ['ham and cheese sandwich, ham and cheese', 'ham and cheese sandwich; ham; cheese'],
  ['chips, the salt and vinegar ones', 'chips (salt and vinegar)'],
  ["don't get milk, get juice", 'juice; unwanted: milk'],
  ['no pulp orange juice', 'no pulp orange juice'],
  ['serial, ground geef', 'serial; ground geef'],
  ['\ufeff“milk”,\u00a0eggs\u200b', 'milk; eggs'],
  ['milk\teggs\t2 limes', 'milk; eggs; limes (2)'],
  ['\u001b[32mmilk\u001b[0m, \u001b[1;31m1.5 kg\u001b[m eggs', 'milk; eggs (1.5 kg)'],
  ['```text\n**milk**\n_eggs_\n~~brown bread~~\n`jam`\n```', 'milk; eggs; jam'],
  ['sep=;\nmilk;2\nlemons;3', 'milk (2); lemons (3)'],
  ['[6/1/27, 10:15:02] Sam: milk\n6/1/27, 10:16 pm - Jo Lee: 2 lemons', 'milk; lemons (2)'],
  ['a. milk\nb) eggs\n⬜ jam\n➡️ tea\n● rice\no\tfigs\n1️⃣ ham', 'milk; eggs; jam; tea; rice; figs; ham'],
  ['mac &amp; cheese, ２ jalapen\u0303os', 'mac & cheese; jalapeños (2)'],
  ['flour x1.5, <b>1.5</b>', 'flour (1.5); <b>1.5</b>'],
  ['milk $3.49', 'milk'],
  [
    '1 lb shrimp (peeled and deveined), fruit (apples, pears)',
    'shrimp (peeled and deveined) (1 lb); fruit (apples, pears)',
  ],
  ['3 tomatoes, cut into wedges', 'tomatoes (3, cut into wedges)'],
  ['2 fillets salmon, 2 shot glasses', 'salmon (2 fillets); shot glasses (2)'],
  ['2 lb head-on shrimp, 4 duck quarters', 'head-on shrimp (2 lb); duck quarters (4)'],
  ['milk, that thing for the sink, eggs', 'milk; thing for the sink; eggs'],
  ['milk, we are the champions cd, eggs', 'milk; we are the champions cd; eggs'],
  ['whatever Dan wants\nsomething sweet\nlunch stuff', 'whatever Dan wants; something sweet; lunch stuff'],
  ['card for Will\nsnacks for the kids', 'card for Will; snacks for the kids'],
  ['milk\nsorry, tea', 'milk; tea'],
  ['the ketchup bottle is empty', 'ketchup bottle'],
  ['So Delicious yogurt, Tate and Lyle sugar', 'So Delicious yogurt; Tate and Lyle sugar'],
  ['yogurt - not vanilla\njuice, no pulp', 'yogurt (not vanilla); juice (no pulp)'],
  ['crisps except salt and vinegar', 'crisps (except salt and vinegar)'],
  ['apple juice no added sugar', 'apple juice no added sugar'],
  ['no milk, no eggs', 'no milk; no eggs'],
  ['batteries AA x4', 'batteries AA (4)'],
  ['ink HP 305 black\nscrews 4x40mm\npadlock 40mm', 'ink HP 305 black; screws 4x40mm; padlock 40mm'],
  ['crisps cheese and onion\nfolders red and blue', 'crisps cheese and onion; folders red and blue'],
  ['milk eggs bread\nshallots tarragon\njam', 'milk; eggs; bread; shallots; tarragon; jam'],
  ['eggs x12 large\nrice - basmati\nham - jam - tea', 'eggs (12, large); rice (basmati); ham; jam; tea'],
  ['present for Ella and Tom, snacks for Ben and milk', 'present for Ella and Tom; snacks for Ben; milk'],
  ["lemons x2 for Jo's cake\ncake from Costco for Kim", "lemons (2, for Jo's cake); cake (for Kim) @Costco"],
  ['mince (500g, lean), rice, if cheap', 'mince (500 g, lean); rice (if cheap)'],
  ['Groceries\n#2 pencils\nFor the party:\nwine!! 🍷', '#2 pencils; wine'],
  ['Hello Kitty stickers, hi vis vest', 'Hello Kitty stickers; hi vis vest'],
  ['cream to put on scones, still lemonade', 'cream to put on scones; still lemonade'],
  ['2 eggs (or 3 small), 1 onion (about 1 cup)', 'eggs (or 3 small) (2); onion (1, 1 cup)'],
  ['rice, white, organic', 'rice (white, organic)'],
  ['bread / milk / eggs', 'bread; milk; eggs'],
  ['Dairy - milk\nTue: fish', 'milk; fish'],
  ['Morning! Can you grab coffee?', 'coffee'],
  ['ketchup, big bottle\nsandpaper 120 grit', 'ketchup (big bottle); sandpaper 120 grit'],
  ['razor blades Gillette Fusion', 'razor blades Gillette Fusion'],
  ['ice cream vanilla\nlimes instead of lemons', 'ice cream vanilla; limes (instead of lemons)'],
  ['12" pizza, 2 9” cake tins, "WD 40"', '12-inch pizza; 9-inch cake tins (2); WD 40'],
  ['Item\tQty\tUnit\tAisle\tShop\nflour\t2\tkg\tBaking\tAldi\n7 Up\t3\t\t\t', 'flour (2 kg) @Aldi; 7 Up (3)'],
  ['| **Item** | Amount |\n|---|--:|\n| milk | 2 |\n| eggs | |', 'milk (2); eggs'],
  ['"Qty","Item","Notes"\r\n"2","beans, baked","big, cheap"', 'beans (big, cheap) (2, baked)'],
  ['9" x 13" pan\npizza 12"', '9x13-inch pan; pizza 12-inch'],
  ['"milk\neggs x12"', 'milk; eggs (12)'],
  [`"${'milk, '.repeat(20)}lemons x2"`, 'milk; lemons (2)'],
  ['"Heinz" beans, 12" pizza', 'Heinz beans; 12-inch pizza'],
  ['item;price\neggs;2.50', 'eggs'],
  ['Details,Values,\nItem,Qty,Price\nflour,2,2.49', 'flour (2)'],
  ['Item;Qty;Unit\nrice;1 000;g\nflour;#DIV/0!;kg\noats;１．５;kg', 'rice (1000 g); flour; oats (1.5 kg)'],
  ['2 lb beef Noe\u0308-Fa\u0308bo\u0308', 'beef Noë-Fäbö (2 lb)'],
  ['Johnson & Johnson baby oil', 'Johnson & Johnson baby oil'],
  ['5 apples @ 3 for $1\nlemons 2/$1', 'apples (5); lemons'],
  ['<h2>Dairy aisle</h2>\n<li>kefir</li>\n<li>eggs</li>', 'kefir; eggs'],
  ['$3.50 apples\npears (ripe, $2)\nrice -> basmati\nfigs ($4)', 'apples; pears (ripe); rice (basmati); figs'],
  ['Sam, [6/1/27 10:15]\nmilk\n\nJo, [6/1/27 10:16]\nsee you soon', 'milk'],
  ['2 pão de queijo\n4 rolls @ 50p', 'pão de queijo (2); rolls (4)'],
  ['padlock 40 mm\nrice Costco\nred (or green) peppers', 'padlock 40 mm; rice @Costco; red (or green) peppers'],
  ['eggs,2,Aldi\nrice,3,Lidl', 'eggs (2) @Aldi; rice (3) @Lidl'],
  ['apples x2 pears, plan A', 'apples (2); pears; plan A'],
  ['2 june plums\nnot milk', 'june plums (2); not milk'],
  ['1 can (15 oz) chickpeas, drained and rinsed\nrice', 'chickpeas (drained and rinsed) (1 can, 15 oz); rice'],
  ['milk, eggs\nbread, jam', 'milk; eggs; bread; jam'],
])('typed: %s', (text, result) => {
  expect(summary(text)).toBe(result);
});

test.each([
  ['kikkoman soy sauce travel toothpaste', 'kikkoman soy sauce; travel toothpaste'],
  ['rice zorblax fresh dill', 'rice; zorblax; fresh dill'],
  ['rice zorblax cheese eggs', 'rice; zorblax cheese; eggs'],
  ['milk salt packed capers cloves', 'milk; salt packed capers; cloves'],
  ['blueberry bagels blueberries bagels', 'blueberry bagels; blueberries; bagels'],
  ['lettuce dressing bread pins razor holder', 'lettuce; dressing; bread; pins; razor holder'],
  ['Coke Sprite', 'Coke; Sprite'],
  ['By milk and a bank of rice.', 'milk; rice (1 bag)'],
  ['At eggs to my shopping list.', 'eggs'],
  ['Beer for apples and candles for cupcakes.', 'beer; apples (4); candles for cupcakes'],
  ['dip for carrots and spray free strawberries', 'dip for carrots; spray free strawberries'],
  ['Tortilla, chips, straw berries, mac, and cheese.', 'tortilla chips; strawberries; mac and cheese'],
  ['Let us, leeks from wall mart.', 'lettuce; leeks @Walmart'],
  ['tack on some cherrios and chicken breast tenders', 'cherrios; chicken breast tenders'],
  ['the printer is out of ink', 'ink'],
  ['google add milk to the list pronto', 'milk'],
  ['add milk to the list and zorblax', 'milk; zorblax'],
  ['remind me at 5 to buy eggs on amazon', 'eggs @Amazon'],
  ['milk, that thing for the sink, eggs', 'milk; thing for the sink; eggs'],
  ['stuff for tacos milk eggs', 'stuff for tacos; milk; eggs'],
  ['we need the soap that smells like lemon', 'soap that smells like lemon'],
  ['bread not white milk eggs', 'bread (not white); milk; eggs'],
  ["I'm not sure but we need rice", 'rice'],
  ['peanut butter uh crunchy and pasta any kind', 'peanut butter (crunchy); pasta (any kind)'],
  ['shampoo the one in the green bottle', 'shampoo (in the green bottle)'],
  ['nappies size five and batteries triple A please', 'nappies size five; batteries triple A'],
  ['Butter. Sorry, where was I? Jam.', 'butter; jam'],
  ['things to get milk and bread', 'milk; bread'],
  ['not milk but oat milk', 'oat milk'],
  ["Milk. Sorry, I'm driving. Eggs.", 'milk; eggs'],
  ['Two lemons. Sorry. Three limes.', 'limes (3)'],
  ['coffee the same one', 'coffee (same)'],
  ['tortillas, the corn ones, not flour', 'tortillas (corn, not flour)'],
  ["We've got plenty of rice, but we're out of pasta.", 'pasta'],
  ['we have bread, eggs and jam, but we need butter', 'butter'],
  ['we have bread, we have jam, we need butter', 'butter'],
  ['we need butter we already have bread', 'butter'],
  ['we have coffee and tea but no sugar', 'sugar'],
  ['I have a headache, add ibuprofen', 'ibuprofen'],
  ['we have bread but we need more, and eggs', 'bread; eggs'],
  ["we have bread but it's stale and we need milk", 'bread; milk'],
  ['we have no bread but we need butter', 'bread; butter'],
  ['we have two eggs left and we need milk', 'eggs (2); milk'],
  ['I have milk, eggs, bread and add butter', 'milk; eggs; bread; butter'],
  ['make sure we have milk and get eggs', 'milk; eggs'],
  ['skip the eggs, get milk', 'milk; unwanted: eggs'],
  ['milk, instead of eggs get tofu', 'milk; tofu'],
  ['limes rather than lemons eggs', 'limes (rather than lemons); eggs'],
  ['lemons, no, limes instead', 'limes'],
  ["Add blueberry's, a water melon and flower.", 'blueberries; watermelon; flour'],
  ['At eggs, five hundred rams of flour and butter, the insulted one.', 'eggs; flour (500 g); butter (unsalted)'],
  ['Eggs, rice to light bulbs, dish soap grapes.', 'eggs; rice; light bulbs (2); dish soap; grapes'],
  ['cream, cheese and white bread', 'cream; cheese; white bread'],
  ['is it possible to remove the eggs', 'unwanted: eggs'],
  ["we're not out of rice, get pasta", 'pasta'],
  ['Remove the eggs. Milk.', 'milk; unwanted: eggs'],
  ['add milk to the list wouldja', 'milk'],
  ['eggs, Costco: milk, tea', 'eggs; milk @Costco; tea @Costco'],
  ['milk, eggs and jam, all three from Aldi', 'milk @Aldi; eggs @Aldi; jam @Aldi'],
  ['rice from Aldi and eggs from there', 'rice @Aldi; eggs @Aldi'],
  ['milk 2% eggs flour 2 kg 3 lemons', 'milk (2%); eggs; flour (2 kg); lemons (3)'],
  ['two lemons, I mean meyer lemons', 'meyer lemons (2)'],
  ['remove milk, I mean eggs', 'unwanted: eggs'],
  ["rice and if it's on sale get salmon", "rice; salmon (if it's on sale)"],
  ['stuff that kills ants', 'stuff that kills ants'],
  ['pop tarts on the list', 'pop tarts'],
  ['milk, the two per cent, one', 'milk (2%)'],
  ['butter milk, 12 fl oz juice', 'butter; milk; juice (12 fl oz)'],
])('spoken: %s', (text, result) => {
  expect(summary(text, { spoken: true })).toBe(result);
});

describe('limits', () => {
  test('cuts at the last whole item and hands back the rest', () => {
    const first = `${'milk, '.repeat(82)}`;
    const { items, truncated, leftOut } = parseList(`${first}2 jars of peanut butter, eggs`);
    expect([items.map(({ name }) => name), truncated, leftOut]).toEqual([
      ['milk'],
      true,
      '2 jars of peanut butter, eggs',
    ]);
  });

  test('takes exactly 500 characters', () => {
    expect(parseList(`${'milk, '.repeat(82)}tomatoes`).truncated).toBe(false);
  });

  test('shows what it cut from one endless word', () => {
    const { items, clipped, leftOut } = parseList('🥑'.repeat(600));
    expect([items[0].name, ...clipped, leftOut]).toEqual([60, 440, 100].map((count) => '🥑'.repeat(count)));
  });
});
