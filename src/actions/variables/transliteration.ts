import anyAscii from 'any-ascii';

/** Where Ukraine's official romanization of 2010 differs from the general tables. */
const UKRAINIAN_LETTERS: Record<string, string> = {
  г: 'h',
  ґ: 'g',
  и: 'y',
  й: 'i',
  є: 'ie',
  ї: 'i',
  ю: 'iu',
  я: 'ia',
  ь: '',
  "'": '',
  '’': '',
  ʼ: '',
};
const UKRAINIAN_INITIAL_LETTERS: Record<string, string> = {
  й: 'y',
  є: 'ye',
  ї: 'yi',
  ю: 'yu',
  я: 'ya',
};

function transliterateUkrainianWord(word: string): string {
  const lowerWord = word.toLowerCase();
  const letters = [...lowerWord.replace(/зг/g, 'zgh')].map(
    (letter, index) =>
      (index === 0 ? UKRAINIAN_INITIAL_LETTERS[letter] : undefined) ??
      UKRAINIAN_LETTERS[letter] ??
      anyAscii(letter),
  );
  const latinWord = letters.join('');
  if (word.length > 1 && word === word.toUpperCase()) {
    return latinWord.toUpperCase();
  }
  return word[0] === lowerWord[0]
    ? latinWord
    : latinWord.charAt(0).toUpperCase() + latinWord.slice(1);
}

export function transliterate(text: string, alphabet: 'any' | 'ukrainian'): string {
  const composedText = text.normalize('NFC');
  return anyAscii(
    alphabet === 'ukrainian'
      ? composedText.replace(
          /[\u0400-\u04FF]+(?:['’ʼ][\u0400-\u04FF]+)*/g,
          transliterateUkrainianWord,
        )
      : composedText,
  );
}
