import type { ImportOptions } from '@fitness/domain/schemas/giftCodes';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { parseCodeFile } from '../src/services/codeImport/parsing.ts';

const parseFile = (file: string | Buffer, options: ImportOptions = {}) =>
  parseCodeFile({
    bytes: Buffer.from(file),
    options,
    today: '2027-03-10',
    reward: { faceCents: 500, currency: 'USD' },
  });
const codesIn = async (...file: Parameters<typeof parseFile>) =>
  (await parseFile(...file)).accepted.map(({ secret, expiresOn }) => [
    secret.code ?? secret.link,
    secret.pin,
    expiresOn,
  ]);

test.each<[string, string | Buffer]>([
  ['commas', 'code,pin,expiry\n00777,0009,2098-11-30\n'],
  [
    'a title, semicolons and local numbers',
    '\ufeffInvoice 7, March\r\n;;\r\nClaim Code;Security code;Face value;Expires on\r\n 00777 ;0009;5,00;30.11.2098\r\n;;;\r\n',
  ],
  [
    'UTF-16 with tabs',
    Buffer.from('\ufeffCard Number\tPIN\tExpiration Date\r00777\t0009\t11/30/98\r', 'utf16le'),
  ],
  ['Windows-1252', Buffer.from('Café;;\ncode;pin;valid until\n00777;0009;30 Nov 2098', 'latin1')],
  ['guarded zeros', 'sep=,\nCode,Pin,Amount (USD),ExpiresUtc\n"=""00777""",\'0009,$5,2098-11-30T23:59:59Z'],
])('%s', async (_name, file) => {
  expect(await codesIn(file)).toEqual([['00777', '0009', '2098-11-30']]);
});

test('a bare list has no heading, and a link keeps its commas', async () => {
  expect(await codesIn('AB-1\r\n\r\n  7E21 ')).toEqual([
    ['AB-1', null, null],
    ['7E21', null, null],
  ]);
  expect(await codesIn('https://shop.example/c?id=1,2\nhttps://shop.example/c?id=3,4')).toMatchObject([
    ['https://shop.example/c?id=1,2', null, null],
    ['https://shop.example/c?id=3,4', null, null],
  ]);
});

test('each bad line is refused with its reason, which never quotes a code', async () => {
  const lines = [
    'code,value,expiry,url',
    'A1,10,,',
    '4.2E+17,,,',
    'A3,,2027-03-09,',
    'A4,,soon,',
    ',,,ftp://x.example',
    ',5,,',
    'A7,€5,,',
    'A8,5,2027-03-10,',
  ];
  const { accepted, refused } = await parseFile(lines.join('\n'));
  expect(accepted).toMatchObject([{ line: 9 }]);
  expect(refused).toEqual(
    ['differs', 'damaged', 'expired', 'not a date', 'not a web link', 'no code', 'differs'].map(
      (words, index) => ({ line: index + 2, reason: expect.stringContaining(words) }),
    ),
  );
  expect(JSON.stringify(refused)).not.toMatch(/A\d/);
});

test('what could be read two ways is asked', async () => {
  const dates = 'code,expiry\nA1,2/6/2098';
  expect(await parseFile(dates)).toMatchObject({ question: 'dateOrder', accepted: [] });
  expect(await codesIn(dates, { dateOrder: 'mdy' })).toEqual([['A1', null, '2098-02-06']]);
  expect(await codesIn(`${dates}\nA2,25/6/2098`)).toEqual([
    ['A1', null, '2098-06-02'],
    ['A2', null, '2098-06-25'],
  ]);

  const unheaded = '1111,LONG-CODE-01\n2222,LONG-CODE-02';
  expect(await parseFile(unheaded)).toMatchObject({ question: 'columns', columns: ['••••', '••••E-01'] });
  expect((await codesIn(unheaded, { code: 1, pin: 0 }))[0]).toEqual(['LONG-CODE-01', '1111', null]);
});

test('an xlsx keeps text and dates, and refuses numbers that have lost digits', async () => {
  const expiry = { value: new Date('2098-11-30'), type: Date, format: 'dd/mm/yyyy' };
  const rows = [
    ['Code', 'PIN', 'Expiry'],
    ['00777', '0009', expiry],
    [123_456, 4321],
    [6_031_234_567_890_120, '1111'],
    ['B-22', 42],
  ];
  const file = await writeWorkbook(rows).toBuffer();
  expect(await codesIn(file)).toEqual([
    ['00777', '0009', '2098-11-30'],
    ['123456', '4321', null],
  ]);
  expect((await parseFile(file)).refused).toMatchObject([{ line: 4 }, { line: 5 }]);
});

test.each([
  ['', 'empty'],
  ['code\n"A1\nA2', 'quotation mark'],
  ['\x89PNG\0\0', 'not a CSV'],
  ['PK\x03\x04broken', 'damaged'],
  [Array.from({ length: 50_001 }, (_, index) => `A${index}`).join('\n'), '50,000'],
])('unreadable file %#', async (file, words) => {
  await expect(parseFile(file)).rejects.toThrow(words);
});

test.each([
  'code,value,currency\nA1,5,EUR',
  'code,currency\nA1,Euro',
  'code,Amount (EUR)\nA1,5',
  'code,value_gbp\nA1,5',
  'code,Value £\nA1,5',
  ...['¥5', 'CA$5', 'C$ 5', '5 eur', '5 kr', '5 Canadian dollars'].map((value) => `code,value\nA1,${value}`),
])('another currency is refused: %j', async (file) => {
  expect(await parseFile(file)).toMatchObject({
    accepted: [],
    refused: [{ reason: expect.stringContaining('currency differs') }],
  });
});

test.each(['$5', 'US$5.00', '5 usd', '5 US dollars', '５', '$5 gift card'])(
  '%s is five dollars',
  async (value) => {
    expect(await codesIn(`code,Face value (USD),Currency\nA1,${value},USD`)).toEqual([['A1', null, null]]);
  },
);

test('a PIN or an expiry is never dropped unasked', async () => {
  for (const headings of ['Gift Card PIN,Best before', 'Passcode,Expiry Date UTC'])
    expect(await codesIn(`code,${headings}\nA1,0009,2098-11-30`)).toEqual([['A1', '0009', '2098-11-30']]);
  for (const file of [
    'code,Geheimzahl\nA1,0009',
    'code,Gültig bis\nA1,30.11.2098',
    'code\nA1,0009',
    'A1\t0009\n',
  ])
    expect(await parseFile(file)).toMatchObject({ question: 'columns', accepted: [] });
  expect(await codesIn('code,Geheimzahl\nA1,0009', { pin: 1 })).toEqual([['A1', '0009', null]]);
  expect(await codesIn('code,Order no,Bought,Note\nA1,10442,2027-01-02,spare')).toEqual([['A1', null, null]]);
});

test('row numbers, totals and words for nothing are not codes or PINs', async () => {
  expect(await codesIn('code,pin,expiry\nA1,N/A,-\nA2,-,none\nN/A,,\n****1234,,\nTOTAL,,')).toEqual([
    ['A1', null, null],
    ['A2', null, null],
  ]);
  expect(await codesIn('Number,URL\n1,https://shop.example/1')).toEqual([
    ['https://shop.example/1', null, null],
  ]);
});
