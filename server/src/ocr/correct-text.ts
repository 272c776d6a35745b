const DIGITS_BY_HOMOGLYPH: Record<string, string> = { પ: '૫', ર: '૨' };

/** Corrects confusions that the context of a character resolves. */
export function correctText(text: string): string {
  // Neither model has the rupee sign. On an English page, X70 and ¥70 can be what they seem.
  const rupeePattern = /[ઁ-ૣ]{2}/.test(text) ? /(?<!\S)[ર%X¥](?=\d)/g : /(?<!\S)[ર%](?=\d)/g;
  // A single quotation mark on a page is a screw or a speck, unless it means inches.
  const hasStrayQuote = text.match(/["“”]/g)?.length === 1;
  return (hasStrayQuote ? text.replace(/(?<!\d)["“”]/, '') : text)
    .replace(rupeePattern, '₹')
    .replace(/(?<!\S)(?=[પર]*[૦-૯])[૦-૯પર]+(?![ઁ-ૣ])/g, (number) =>
      number.replace(/[પર]/g, (letter) => DIGITS_BY_HOMOGLYPH[letter] ?? letter),
    );
}
