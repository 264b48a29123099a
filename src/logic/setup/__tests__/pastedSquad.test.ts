import { parsePastedSquad, type PastedSquad } from '../pastedSquad';

function parseLines(...lines: string[]): PastedSquad {
  const result = parsePastedSquad(lines.join('\n'));
  if (!result.ok) throw new Error(`parsePastedSquad failed with "${result.error}"`);
  return result.value;
}

const ARJUN = { name: 'Arjun', jersey: 7 };
const KIRAN = { name: 'Kiran', jersey: 3 };

describe('one line', () => {
  test.each([
    '7 Arjun',
    'Arjun - 7',
    '#7 Arjun',
    '7. Arjun',
    '7.Arjun',
    '7) Arjun',
    '07 Arjun',
    'Arjun (7)',
    'Arjun: 7',
    'Arjun....7',
    'Arjun No.7',
    'Arjun (Jersey No: 7)',
    '7\tArjun',
    'Arjun,7',
    'Arjun;7;',
    '| 7 | Arjun |',
    '"7","Arjun"',
    '7\u00A0Arjun\u00A0',
    '\uFEFF\u200E7 Arjun',
    '• Arjun – 7',
    '- 7 Arjun',
    '*7 Arjun*',
    '_Arjun 7_',
    '7️⃣Arjun',
    '⑦ 𝐀𝐫𝐣𝐮𝐧',
    '💪🏽 Arjun 🤼‍♂️ 7 🇮🇳',
    '7 Arjun (C)',
    'Arjun [vc] - 7',
    'Arjun ©️ 7',
    '7 Arjun - Captain',
    'Arjun 7 (C, Raider)',
    'Arjun (Raider, 7)',
    '7\tArjun\tLeft Corner',
    '7, Arjun, All-rounder',
    '1. Arjun 7',
    '[09/01/27, 4:05 pm] Coach Ravi: 7 Arjun',
  ])('reads %j as Arjun with jersey 7', (line) => {
    expect(parseLines(line)).toEqual({ players: [ARJUN], rejectedLines: [] });
  });

  test.each([
    ['Arjun Kumar', 'Arjun Kumar', null],
    ['12', '', 12],
    ['0 Dev', 'Dev', 0],
    ['7 A7', 'A7', 7],
    ['Arjun C', 'Arjun C', null],
    ['R. Arjun K. 7', 'R. Arjun K.', 7],
    ['Rahul (Jr) 9', 'Rahul (Jr)', 9],
    ['Jang Kun-lee 4', 'Jang Kun-lee', 4],
    ['D’Souza 4', 'D’Souza', 4],
    ['*Arjun* 🔥 Kumar', 'Arjun Kumar', null],
    ['"Kumar, Arjun",7', 'Kumar, Arjun', 7],
    ['Kumar, Arjun\t7', 'Kumar, Arjun', 7],
    ['Zéno 7', 'Zéno', 7],
    ['Jose\u0301-7', 'José', 7],
    ['१२ अर्जुन', 'अर्जुन', 12],
    ['செல்வம் - 5', 'செல்வம்', 5],
    ['علی\u200Cرضا، ۱۸', 'علی\u200Cرضا', 18],
  ])('reads %j as the name %j with jersey %j', (line, name, jersey) => {
    expect(parseLines(line).players).toEqual([{ name, jersey }]);
  });

  test.each([
    ['*Subs:*', 'looks like a heading'],
    ['🏆 Tigers squad 🏆', 'looks like a heading'],
    ['Tigers vs Hawks', 'looks like a heading'],
    ['Playing 7', 'looks like a heading'],
    ['Coach - Ravi', 'looks like a heading'],
    ['Jersey No. Name', 'looks like a heading'],
    ['7 Arjun 12', 'has more than one number'],
    ['Arjun 7.5', 'has more than one number'],
    ['1.5 Arjun', 'has more than one number'],
    ['Arjun 9876543210', 'has a number over 999'],
    ['Arjun, Kiran', 'has several names'],
    ['Arjun & Kiran', 'has several names'],
    ['7\tArjun\tPune', 'has several names'],
    ['Arjun7', 'needs a space between the name and the number'],
    ['René7', 'needs a space between the name and the number'],
    ['7Émile', 'needs a space between the name and the number'],
    ['7 ~Arjun~', 'is crossed out'],
    ['7\t"Arjun', 'has an unclosed quotation mark'],
    ['👍👍', 'has no name or number'],
    ['x'.repeat(31), 'has a name over 30 characters'],
  ])('rejects %j because it %s', (line, reason) => {
    expect(parseLines(line)).toMatchObject({ players: [], rejectedLines: [{ reason }] });
  });
});

describe('a list', () => {
  test.each([
    ['CRLF and blank rows', ['7 Arjun\r', '\r', ',,\r', '\t\r', '3 Kiran\r']],
    ['list positions', ['1. Arjun - 7', '2. Kiran - 3']],
    ['list positions that restart', ['1) Arjun 7', 'Subs:', '1) Kiran 3']],
    ['a date above its list positions', ['9 Jan 2027', '1. Arjun 7', '2. Kiran 3']],
    ['a serial column', ['1\tArjun\t7', '2\tKiran\t3']],
    ['a serial column beside the jersey column', ['1\t7\tArjun', '2\t3\tKiran']],
    ['a cell that resembles a column title', ['No.,Name,Role', '7,Arjun,Player', '3,Kiran,Captain']],
    ['a header row', ['No.,Name', '7,Arjun', '3,Kiran']],
    [
      'unrelated columns under a header',
      ['No\tPlayer Name\tAge\tChest No.\tDistrict', '4\tArjun\t19\t7\tPune', '5\tKiran\t21\t3\tSalem'],
    ],
  ])('reads the names and jerseys from a list with %s', (_, lines) => {
    expect(parseLines(...lines).players).toEqual([ARJUN, KIRAN]);
  });

  test.each([
    ['a list position', ['1. Arjun 7', '2. Kiran']],
    ['a serial number', ['S.No\tName', '1\tArjun', '2\tKiran']],
    ['an age', ['Name,Age', 'Arjun,19', 'Kiran,21']],
  ])('does not read %s as a missing jersey', (_, lines) => {
    expect(parseLines(...lines).players[1]).toEqual({ name: 'Kiran', jersey: null });
  });

  test('accepts a gap in the list positions', () => {
    expect(parseLines('1. Arjun 7', '2. Kiran 3', '4. Dev 9').players[2]).toEqual({ name: 'Dev', jersey: 9 });
  });

  test('keeps consecutive jerseys when only one line has a second number', () => {
    expect(parseLines('1 Arjun', '2 Dev 9876543210', '3 Kiran')).toMatchObject({
      players: [{ jersey: 1 }, { jersey: 3 }],
      rejectedLines: [{ lineNumber: 2 }],
    });
  });

  test('reads keycap emoji as numbers', () => {
    expect(parseLines('🔟 Arjun', '1️⃣1️⃣ Kiran').players).toMatchObject([{ jersey: 10 }, { jersey: 11 }]);
  });

  test('joins first-name and last-name columns', () => {
    expect(parseLines('First name,Last name,Jersey', 'Arjun,Kumar,7').players).toEqual([
      { name: 'Arjun Kumar', jersey: 7 },
    ]);
  });

  test('rejects a row with more cells than the header', () => {
    expect(parseLines('Name,Jersey', 'Kumar,Arjun,7').rejectedLines[1]?.reason).toBe('has several names');
  });

  test('names a rejected line by its number and text', () => {
    expect(parseLines('7 Arjun', '', '7\tKiran').rejectedLines).toEqual([
      { lineNumber: 3, text: '7 Kiran', reason: 'repeats jersey 7' },
    ]);
  });

  test('rejects the thirteenth player', () => {
    expect(parseLines(...Array<string>(13).fill('Arjun')).rejectedLines).toEqual([
      { lineNumber: 13, text: 'Arjun', reason: 'is past the limit of 12 players' },
    ]);
  });

  test('is refused whole when it exceeds 5,000 characters', () => {
    expect(parsePastedSquad('x'.repeat(5001))).toEqual({
      ok: false,
      error: 'That is over 5,000 characters. Paste only the squad',
    });
  });
});
