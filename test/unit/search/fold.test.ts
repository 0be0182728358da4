import fc from 'fast-check';
import { foldText } from '@/domain/fold';
import { findPhraseRanges } from '@/domain/text-match';

const SEED = 3;
const anyText = fc.string({ unit: 'grapheme' });

describe('foldText', () => {
  test.each([
    ['case and punctuation', ' Come, Weary Heart!—Be Still ', 'come weary heart be still'],
    ['line breaks', 'be\r\nstill\u2028my\u00a0soul', 'be still my soul'],
    ['apostrophes', "o'er o’er o‘er o`er o´er oʼer oꞌer", 'oer oer oer oer oer oer oer'],
    ['invisible characters', 'glo\u00adry\u200b \ufeffbe\u200f', 'glory be'],
    ['accents', 'Đường Về Nhà', 'duong ve nha'],
    ['letters that keyboards lack', 'Ɛ Ɔ Ł Đ Ð ẞ Ŋ Œ Æ Ø İ ı', 'e o l d d ss n oe ae o i i'],
    ['Greek look-alikes in Twi', 'ͻdͻ yε', 'odo ye'],
    ['Cyrillic yo', 'Ёлка', 'елка'],
    ['final sigma', 'Λόγος', 'λογοσ'],
    ['Arabic letters in Persian', 'يك', 'یک'],
    ['Arabic vowel marks and tatweel', 'نـامِ پُر', 'نام پر'],
    ['Hebrew vowel points', 'שָׁלוֹם', 'שלום'],
    ['ligatures and full-width forms', 'ﬁre ＳＢ', 'fire sb'],
    ['digits of other scripts', '۱۲ ٣ ೪೫ ９', '12 3 45 9'],
    ['symbols and emoji', 'joy™ 🙏🏽 ❤️', 'joy'],
    ['Chinese', '清晨，赞美2', '清 晨 赞 美 2'],
    ['Japanese', '主のメロディー', '主 の メ ロ テ ィ ー'],
  ])('folds %s', (_kind, text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  test('keeps Indic vowel signs', () => {
    expect(new Set(['ಕರ', 'ಕಾರ', 'ಕಿರು', 'कर', 'कार'].map(foldText)).size).toBe(5);
  });

  test('gives the same output for NFC and NFD', () => {
    const property = fc.property(anyText, (text) => {
      expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
    });
    fc.assert(property, { seed: SEED, numRuns: 1_000 });
  });

  describe('on every character of the Basic Multilingual Plane', () => {
    const outputs = Array.from({ length: 0x10000 }, (_, code) =>
      foldText(String.fromCharCode(code))
    );

    test('is idempotent', () => {
      expect(outputs.filter((output) => foldText(output) !== output)).toEqual([]);
    });

    test('outputs nothing that FTS5 reads as syntax or as a separator', () => {
      expect(outputs.filter((output) => /[^a-z0-9 \u0080-\uffff]/.test(output))).toEqual([]);
    });
  });
});

describe('findPhraseRanges', () => {
  const getMatchedText = (text, query) =>
    findPhraseRanges(text, foldText(query)).map(({ start, end }) => text.slice(start, end));

  test.each([
    ['after expanded letters', 'Große, süße Freude!', 'susse freude', 'süße Freude'],
    ['after astral characters', '🙏 𠀋赞美歌', '赞美', '赞美'],
    ['with its combining marks', 'Ve\u0302\u0300 nhà', 've', 'Ve\u0302\u0300'],
    ['up to the end of an unfinished word', 'The Shepherd’s Song', 'the shep', 'The Shep'],
    ['as whole words where they occur', 'Restless, I seek REST', 'rest', 'REST'],
    ['to the end of an unfinished Korean syllable', '주의 은혜로', '은ㅎ', '은혜'],
  ])('locates a match %s', (_kind, text, query, expected) => {
    expect(getMatchedText(text, query)).toEqual([expected]);
  });

  test('does not match from inside a word', () => {
    expect(getMatchedText('There is', 'here is')).toEqual([]);
  });

  test('locates a phrase in any surrounding text', () => {
    const property = fc.property(anyText, anyText, (before, after) => {
      expect(getMatchedText(`${before} Cœur d’Or ${after}`, 'coeur dor')).toEqual(['Cœur d’Or']);
    });
    fc.assert(property, { seed: SEED, numRuns: 500 });
  });
});
