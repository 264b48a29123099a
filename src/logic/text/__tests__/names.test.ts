import { getChipText, getNameKey, getSearchKey, normalizeName } from '../names';

describe('normalizeName', () => {
  test.each([
    ['trims and collapses white space', ' Lake\u00A0\t Boys\n', 'Lake Boys'],
    ['removes directional marks', '\u202AArjun\u200E', 'Arjun'],
    ['composes accents', 'Jose\u0301', 'José'],
    ['keeps a Persian non-joiner', 'علی\u200Cرضا', 'علی\u200Cرضا'],
  ])('%s', (_, text, expectedName) => {
    expect(normalizeName(text)).toBe(expectedName);
  });
});

describe('getNameKey', () => {
  test.each([
    ['Lake Boys', ' lake  BOYS '],
    ['Tigers', 'Ｔｉｇｅｒｓ'],
    ['کبدی', 'كبدي'],
    ['علی\u200Cرضا', 'علیرضا'],
    ['\u095B', '\u091C\u093C'],
  ])('treats %j and %j as one name', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second));
  });

  test.each([
    ['Peña', 'Pena'],
    ['कमल', 'कमाल'],
    ['புலி', 'பலி'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(getNameKey(first)).not.toBe(getNameKey(second));
  });
});

describe('getSearchKey', () => {
  test.each([
    [' São PAULO ', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['İzmir', 'izmir'],
    ['Kṛṣṇa', 'krsna'],
    ['पुणेरी', 'पुणेरी'],
    ['தமிழ்', 'தமிழ்'],
    ['تهران', 'تهران'],
  ])('maps %j to %j', (text, expectedKey) => {
    expect(getSearchKey(text)).toBe(expectedKey);
  });
});

describe('getChipText', () => {
  test.each([
    [
      ['Amit Kumar', 'Anil Kumar', 'Ravi'],
      ['Ami', 'Ani', 'RA'],
    ],
    [
      ['Amit Kumar', 'Amit Khan'],
      ['AK1', 'AK2'],
    ],
  ])('distinguishes %j as %j', (labels, expectedTexts) => {
    const squad = labels.map((label) => ({ label, jersey: null }));
    expect(squad.map((player) => getChipText(player, squad))).toEqual(expectedTexts);
  });

  test('prefers the jersey number, 0 included', () => {
    expect(getChipText({ label: 'Arjun', jersey: 0 })).toBe('0');
  });

  test.each([
    ['A12', 'A12'],
    ['arjun kumar rao', 'AK'],
    ['Arjun', 'AR'],
    ['Rahul (Jr)', 'RJ'],
    ['Arjun - K', 'AK'],
    ['राहुल चौधरी', 'राचौ'],
    ['செல்வம்', 'செல்'],
    ['🔥🔥🔥', '🔥🔥'],
  ])('abbreviates %s to %s', (label, expectedText) => {
    expect(getChipText({ label, jersey: null })).toBe(expectedText);
  });
});
