import { readFileSync } from 'node:fs';
import { Household, TestPhone } from '../testing/household';
import { readTables } from './storage';
import { openNodeSql } from '../testing/node-sql';

test('opens what version 1 stored: private, shared, queued and finished rows', async () => {
  const phone = new TestPhone(await Household.open());
  await phone.sql.exec(readFileSync(`${__dirname}/testing/version-1.sql`, 'utf8'));
  phone.offline = true;
  await phone.start(null);
  await phone.replica.flush();
  expect(phone.list).toEqual(["Trader Joe's: present", 'grocer: milk', 'grocer: tea']);
  expect(phone.outline.shares[0].members.map(({ name }) => name)).toEqual(['Ann', 'Bob']);
  expect(phone.requests[0].body.changes).toMatchObject([{ op: 'add-item' }]);
  expect(phone.replica.memo('trip')).toEqual({ index: 1 });
});

test('a start reads open items from their index alone, however many are finished', async () => {
  const { sql } = await (await Household.open()).phone();
  const all = jest.spyOn(sql, 'all');
  await readTables(sql);
  const plan = await sql.all(`EXPLAIN QUERY PLAN ${all.mock.calls[0][0]}`, []);
  expect(plan.filter(({ detail }) => / items /.test(`${detail} `))).toMatchObject([
    { detail: expect.stringContaining('COVERING INDEX open_items') },
  ]);
});

test('refuses a newer database, untouched', async () => {
  const sql = openNodeSql();
  await sql.exec('PRAGMA user_version = 999');
  await expect((await Household.open()).phone(sql)).rejects.toMatchObject({ code: 'newer-database' });
  expect(await sql.all('SELECT * FROM sqlite_master', [])).toEqual([]);
});

test('a full disk shows nothing as saved that is not', async () => {
  const ann = await (await Household.open()).phone();
  await ann.add(null, 'milk');
  await ann.sql.exec('PRAGMA max_page_count = 1');
  const many = Array.from({ length: 500 }, (_, n) => `item ${n}`);
  for (const store of [null, 'grocer'])
    await expect(ann.add(store, ...many)).rejects.toMatchObject({ code: 'save-failed' });
  expect([ann.list, ann.tabs]).toEqual([['All: milk'], []]);
  await ann.sql.exec('PRAGMA max_page_count = 10000');
  await ann.add(null, 'tea');
  await ann.start();
  expect(ann.list).toEqual(['All: milk', 'All: tea']);
});
