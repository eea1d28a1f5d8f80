import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { feedFiles, readFiles, runsOn, type FeedFiles } from '../../__tests__/support';
import { buildTimetable } from '../../timetable/buildTimetable';
import { CsvReader } from '../csv';

const clean = feedFiles(
  't1 route_id=7 trip_headsign="Mühle, Süd": A 08:00, B 08:10/08:11, C 09:20',
  't2 route_id=7: C 23:50, B 24:10, A 24:20',
  'stop A stop_name="Rathaus; Ost" wheelchair_boarding=1',
  'stop B stop_name="Łódź, Główna"',
  'calendar_dates service_id=daily date=20270311 exception_type=2',
  'transfers from_stop_id=B to_stop_id=B transfer_type=2 min_transfer_time=300',
);

const eachFile = (change: (text: string) => string): FeedFiles =>
  Object.fromEntries(Object.entries(clean).map(([name, text]) => [name, change(text)]));
const eachTable = (change: (rows: string[][]) => string[][], config?: Papa.UnparseConfig) =>
  eachFile(text =>
    Papa.unparse(change(Papa.parse<string[]>(text.trim(), { delimiter: ',' }).data), config),
  );
const eachCell = (change: (cell: string) => string, config?: Papa.UnparseConfig) =>
  eachTable(rows => rows.map(row => row.map(change)), config);

let lineCount = 0;

test.each<[string, FeedFiles]>([
  ['CRLF', eachFile(text => text.replaceAll('\n', '\r\n'))],
  ['CR alone', eachFile(text => text.replaceAll('\n', '\r'))],
  [
    'mixed line ends',
    eachFile(text => text.replaceAll('\n', () => ['\n', '\r\n', '\r'][lineCount++ % 3])),
  ],
  ['no last line end', eachFile(text => text.trimEnd())],
  ['quotes around everything', eachCell(cell => cell, { quotes: true })],
  ['padded values', eachCell(cell => `  ${cell} `)],
  ['spaces around quotes', eachCell(cell => cell, { quotes: true, delimiter: ' , ' })],
  [
    'another header case',
    eachTable(([header, ...rows]) => [header.map(name => name.toUpperCase()), ...rows]),
  ],
  [
    'semicolons and decimal commas',
    eachCell(cell => cell.replace(/^(\d+)\./, '$1,'), { delimiter: ';' }),
  ],
  ['tabs', eachCell(cell => cell, { delimiter: '\t' })],
  ['empty rows', eachFile(text => `\n${text.replaceAll('\n', '\n\n,,,\n  \n')}`)],
  ['a title above the header', eachFile(text => `sep=,\nTimetable 2027\n${text}`)],
  ['reordered columns', eachTable(rows => rows.map(row => row.toReversed()))],
  ['extra columns', eachTable(rows => rows.map(row => ['remark', ...row, '']))],
  ['empty values left off the end', eachFile(text => text.replace(/,+$/gm, ''))],
  ['times as H:MM', eachCell(cell => cell.replace(/^0?(\d+:\d\d):00$/, '$1'))],
  ['times that wrap at midnight', eachCell(cell => cell.replace(/^24:/, '00:'))],
  ['dates with dashes', eachCell(cell => cell.replace(/^(2027)(\d\d)(\d\d)$/, '$1-$2-$3'))],
  ['whole numbers as decimals', eachCell(cell => cell.replace(/^([123]|300|\d{8})$/, '$1.0'))],
])('files with %s give the same timetable as clean ones', (_, files) => {
  const { feed, skipped } = readFiles(files);

  expect(files).not.toEqual(clean);
  expect(skipped).toEqual([]);
  expect(buildTimetable([feed])).toEqual(buildTimetable([readFiles(clean).feed]));
});

test('unsorted rows give the same runs', () => {
  const files = eachTable(([header, ...rows]) => [
    header,
    ...rows.sort((a, b) => (a[3] < b[3] ? 1 : -1)),
  ]);

  expect(runsOn(buildTimetable([readFiles(files).feed]))).toEqual([
    't1: A 08:00, B 08:10/08:11, C 09:20',
    't2: C 23:50, B 00:10, A 00:20',
  ]);
});

function rowsOf(...pieces: string[]) {
  const rows: string[] = [];
  const reader = new CsvReader('any.txt', {
    header: () => true,
    row(row, line) {
      const cells = Array.from({ length: row.length }, (_, index) => row.at(index));
      if (cells.join('')) rows.push(`${line}: ${cells.join('|')}`);
    },
    unclosedQuote: line => rows.push(`${line}: unclosed`),
  });

  for (const piece of pieces) reader.write(piece);
  reader.end();
  return rows;
}

test('a quoted value may hold quotes and line ends, and later rows keep their line numbers', () => {
  expect(rowsOf('a,b\n1,"Inn, ""Stag"""\n2,"two\r\nlines"\n3,c\n')).toEqual([
    '2: 1|Inn, "Stag"',
    '3: 2|two\nlines',
    '5: 3|c',
  ]);
});

test('a stray quote costs its own row alone', () => {
  expect(rowsOf('a,b\n1,"open\n2,b\n3,"c"\n')).toEqual(['2: unclosed', '3: 2|b', '4: 3|c']);
});

test('quotes that were not doubled stay in their value', () => {
  expect(rowsOf('a,b\n1,"The "Stag" Inn"\n2,"Stag" Inn\n')).toEqual([
    '2: 1|The "Stag" Inn',
    '3: 2|"Stag" Inn',
  ]);
});

test('rows do not depend on where the text is cut into pieces', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', ',', ',', '"', ' ', '\n', '\r'),
    maxLength: 25,
  });

  fc.assert(
    fc.property(fc.array(text), pieces => {
      expect(rowsOf('a,b\n', ...pieces)).toEqual(rowsOf(`a,b\n${pieces.join('')}`));
    }),
    { numRuns: 500 },
  );
});

test('an endless line is refused', () => {
  expect(() => rowsOf('a,b\n1,', 'x'.repeat(1_000_001))).toThrow(
    'any.txt line 2 is longer than the limit of 1 MB.',
  );
});
