import { truncateSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { strToU8, zipSync } from 'fflate';
import { HEADER } from '../../test/catalogue';
import { Site } from '../../test/harness';

const PSYCHOLOGY = 'YKS|106|EA|Psikoloji (İngilizce)|İnsan, Toplum|IĞDIR ÜNİVERSİTESİ|state|IĞDIR'.split('|');
const COOKERY = [
  'YKS',
  '207',
  'SÖZ',
  'Aşçılık (%50 İndirimli)',
  null,
  'ÇAĞ ÜNİVERSİTESİ',
  'foundation',
  null,
];
const ROWS = [
  [...PSYCHOLOGY, 2025, 40, 40, 380.15232, 410.1, 57653, null],
  [...PSYCHOLOGY, 2026, 40, null, null, null, null, 125000],
  [...COOKERY, 2025, 9, 8, 245.981, 254, null, null],
];
const TABLE = [HEADER.split(','), ...ROWS];
const csv = (rows, delimiter = ',', end = '\n') =>
  rows
    .map(
      (row) =>
        row.map((cell) => (String(cell).includes(delimiter) ? `"${cell}"` : (cell ?? ''))).join(delimiter) +
        end,
    )
    .join('');
const CLEAN = csv(TABLE);
const turkishNumbers = (row) =>
  row.map((cell, at) =>
    typeof cell === 'number' && at > 8 ? cell.toLocaleString('tr', { maximumFractionDigits: 5 }) : cell,
  );
const TURKISH_BYTES = { İ: 0xdd, ı: 0xfd, Ğ: 0xd0, ğ: 0xf0, Ş: 0xde, ş: 0xfe };
const windows1254 = (text) =>
  Uint8Array.from(text, (letter) => TURKISH_BYTES[letter] ?? letter.charCodeAt(0));

function xlsx(rows) {
  const cell = (value, at, row) => {
    const place = `r="${String.fromCharCode(65 + at)}${row}"`;
    if (typeof value === 'number') return `<c ${place}><v>${value}</v></c>`;
    return value ? `<c ${place} t="inlineStr"><is><t>${value}</t></is></c>` : '';
  };
  const data = rows.map(
    (row, at) =>
      `<row r="${at + 1}">${row.map((value, column) => cell(value, column, at + 1)).join('')}</row>`,
  );
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relations}"><sheets><sheet name="S" sheetId="1" r:id="a"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="a" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${data.join('')}</sheetData></worksheet>`),
  });
}

const osym = (title) =>
  xlsx([
    [title],
    [null, null, null, null, null, null, 'Genel Kontenjan', null, null, null, 'Okul Birincisi'],
    [
      'Program Kodu',
      'Üniversites Türü',
      'Üniversite Adı',
      'Fakülte/Yüksekokul Adı',
      'Program Adı',
      'Puan Türü',
      'Kontenjan',
      'Yerleşen',
      'En Küçük Puan',
      'En Büyük Puan',
      'Kontenjan',
      'Yerleşen',
    ],
    ['106', 'DEVLET', 'ESKİ AD (KARS)', 'Fakülte', 'Psikoloji', 'EA', '41', '41', 381.5, 411, '2', '1'],
    ['301', 'VAKIF MYO', 'YENİ ÜNİVERSİTE (AĞRI)', 'MYO', 'Aşçılık', 'TYT', 3, 0, '--', '--', '--', '--'],
    ['302', 'KKTC', 'ADA ÜNİVERSİTESİ (KKTC-GİRNE)', 'MYO', 'Aşçılık', 'TYT', 3, 3, 200, 210],
    ['303', 'DEVLET', 'İSTANBUL AYDIN ÖRNEK ÜNİVERSİTESİ', 'MYO', 'Aşçılık', 'TYT', 3, 3, 200, 210],
  ]);

let site;
beforeEach(() => (site = new Site()));
afterEach(() => site.remove());

const load = (content, name = 'in.csv') => site.ok('import', site.file(name, content));

function stored(sample = false) {
  const db = new Sqlite(path.join(site.dataDir, 'simulator.sqlite'));
  const programs = db.prepare("select data from program where exam = 'YKS'").pluck().all().map(JSON.parse);
  db.close();
  return Object.fromEntries(
    programs.filter((each) => each.sample === sample).map((each) => [each.code, each]),
  );
}

test('the first import retires the sample with its history, and a second changes nothing', async () => {
  expect(await load(CLEAN)).toMatch(
    /3 rows read\nYKS: 2 added, 0 changed, 0 retired; 1 active in 2026\n.*sample is retired/,
  );
  expect(stored()).toMatchObject({
    106: {
      active: true,
      faculty: 'İnsan, Toplum',
      rankLimit: 125000,
      stats: [{ year: 2026 }, { minScore: 380.15232, baseRank: 57653 }],
    },
    207: { active: false, city: null, stats: [{ quota: 9, placed: 8, baseRank: null }] },
  });
  expect(Object.values(stored(true)).filter((each) => each.active || each.stats.length > 0)).toEqual([]);
  expect(await load(CLEAN)).toContain('0 added, 0 changed, 0 retired');
});

test.each([
  [
    'Turkish Excel',
    'a.csv',
    windows1254(
      csv(
        [
          ['Tercih tablosu', null, null],
          [],
          TABLE[0].map((name) => name.toLocaleUpperCase('tr')),
          [null, null, null],
          ...ROWS.map(turkishNumbers),
        ],
        ';',
        '\r\n',
      ),
    ),
  ],
  ['Unicode text', 'a.txt', Buffer.from(`\ufeff${csv(TABLE, '\t', '\r\n')}`, 'utf16le')],
  ['a byte-order mark, a sep line and no last newline', 'a.csv', `\ufeffsep=;\n${csv(TABLE, ';').trim()}`],
  [
    'reordered and padded columns',
    'a.csv',
    csv(TABLE.map((row) => [...row].reverse().map((cell) => ` ${cell ?? ''} `))),
  ],
  [
    'dashes, decomposed letters and a footnote',
    'a.csv',
    `${csv(TABLE.map((row) => row.map((cell) => cell ?? '--'))).normalize('NFD')}\nKaynak: ÖSYM tabloları\n`,
  ],
  ['whole numbers as floats', 'a.csv', CLEAN.replace(/,(57653|40),/g, ',$1.0,')],
  [
    'a workbook',
    'a.xlsx',
    xlsx([['Başlık'], [], ...TABLE.map((row) => row.map((cell) => (cell === '106' ? 106 : cell)))]),
  ],
  ['a workbook with numbers as text', 'a.XLSX', xlsx(TABLE.map(turkishNumbers))],
])('%s gives the same catalogue as the clean file', async (_kind, name, content) => {
  await load(content, name);
  const read = stored();
  expect(await load(CLEAN)).toContain('0 added, 0 changed, 0 retired');
  expect(read).toEqual(stored());
});

test('a file with few columns changes only those, and fields come from the newest year in any order', async () => {
  await load(csv([TABLE[0], ROWS[1]]));
  await load(CLEAN.replace('Psikoloji (İngilizce)', 'Eski Ad').replace(/.*2026.*\n/, ''));
  expect(await load('exam,code,year,baseRank,note\nYKS,106,2025,"60.000",x\n')).toMatch(
    /unknown columns: note[^]*1 changed/,
  );
  expect(stored()[106]).toMatchObject({
    name: 'Psikoloji (İngilizce)',
    stats: [{ quota: 40 }, { baseRank: 60000, minScore: 380.15232 }],
  });
});

test('a new year retires what it lacks, and the lagging currentYear is named', async () => {
  await load(CLEAN);
  expect(await load('exam,code,year,quota\nYKS,207,2027,5\n')).toMatch(
    /1 changed, 1 retired.*\n.*--current-year 2027/,
  );
});

test('ÖSYM’s layout gives the year, the general quota and missing cities, and erases nothing', async () => {
  await load(CLEAN);
  await load(osym('TABLO-3 2025 Yılı Merkezi Yerleştirme'), 't.xlsx');
  expect(stored()).toMatchObject({
    106: {
      city: 'IĞDIR',
      name: 'Psikoloji (İngilizce)',
      stats: [{}, { year: 2025, quota: 41, placed: 41, baseRank: 57653 }],
    },
    301: { city: 'AĞRI', institutionType: 'foundation', stats: [{ placed: 0, minScore: null }] },
    302: { city: 'KIBRIS', institutionType: 'other' },
    303: { city: 'İSTANBUL', institutionType: 'state' },
  });
});

test.each(
  [
    ['a.csv', CLEAN.replace('57653', '0'), 'a.csv, row 2, column baseRank: "0" must be a whole rank'],
    ['a.csv', CLEAN.replace('57653', '57.65'), 'row 2, column baseRank'],
    ['a.csv', CLEAN.replace('245.981', '24598100'), 'row 4, column minScore'],
    ['a.csv', CLEAN.replace('SÖZ', 'P3'), 'row 4, column scoreType: "P3" must be one of TYT'],
    ['a.csv', CLEAN.replace('2026', '2062'), 'row 3, column year'],
    ['a.csv', CLEAN.replace('207', '"2,07E+08"'), 'row 4, column code'],
    [
      'a.csv',
      CLEAN.replace('2026', '2025'),
      'row 3, column code: YKS-106 has other values for 2025 in row 2',
    ],
    ['a.csv', CLEAN.replace('410.1', '410,1'), 'row 2: 16 cells under 15 columns'],
    ['a.csv', CLEAN.slice(0, -12), 'row 4: 12 cells under 15 columns; the file may be cut short'],
    ['a.csv', CLEAN.slice(0, CLEAN.lastIndexOf('Toplum')), 'cut short'],
    [
      'a.csv',
      'exam,code,year,baseRank\nYKS,999,2025,5\n',
      'row 2, column code: YKS-999 is not in the catalogue',
    ],
    ['a.csv', 'exam,code,quota\nYKS,106,5\n', 'column year is missing'],
    ['a.csv', `${HEADER}\n`, 'no rows'],
    ['a.csv', 'a,b\n1,2\n', 'no header row'],
    ['a.csv', '', 'empty'],
    ['a.xls', 'x', 'save it as xlsx or CSV'],
    ['a.xlsx', xlsx(TABLE).slice(0, 700), 'cut short'],
    [
      'a.xlsx',
      xlsx([TABLE[0], ROWS[0].map((cell) => (cell === 57653 ? 57.653 : cell))]),
      'row 2, column baseRank',
    ],
    ['a.xlsx', osym('TABLO-3 2025 Yılı Ek Yerleştirme'), 'main YKS placement'],
    ['a.xlsx', osym('2025 DGS Yerleştirme Sonuçları'), 'main YKS placement'],
  ].map(([name, content, cause]) => [cause, name, content]),
)('%#: refused with “%s”, and nothing changes', async (cause, name, content) => {
  const { code, err } = await site.run('import', site.file('good.csv', CLEAN), site.file(name, content));
  expect([code, err]).toEqual([1, expect.stringContaining(cause)]);
  expect(stored()).toEqual({});
});

test('oversized files are refused before they are read', async () => {
  const huge = site.file('huge.csv', HEADER);
  truncateSync(huge, 201 * 2 ** 20);
  const bomb = zipSync({ 'xl/worksheets/sheet1.xml': [new Uint8Array(201 * 2 ** 20), { level: 1 }] });
  const long = site.file('long.csv', `exam,code,year\n${'YKS,1,x\n'.repeat(1_000_001)}`);
  expect((await site.run('import', huge)).err).toContain('larger than 200 MB');
  expect((await site.run('import', site.file('bomb.xlsx', bomb))).err).toContain('larger than 200 MB');
  expect((await site.run('import', long)).err).toContain('more than 1,000,000 rows');
});
