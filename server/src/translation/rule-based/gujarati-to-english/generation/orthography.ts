export function capitalize(text: string): string {
  return text.replace(/^(["'“‘(\s]*)(\p{Ll})/u, (_, opening: string, letter: string) => {
    return opening + letter.toUpperCase();
  });
}

/** Joins the words that are present with single spaces. */
export function joinWords(...words: (string | false | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

/** Removes the spaces, commas and prepositions that joining repeats. */
export function tidyPunctuation(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^ ?(["“‘(]) /, '$1')
    .replace(/\b(on|in|to|at|for|of|with|out|around) \1\b/g, '$1')
    .replace(/ (?=[,.;:?!)](?!\d))/g, '')
    .replace(/,+(?=[,.;:?!)])|^,|,$/g, '')
    .replace(/\.\.(?!\.)(?<!\.\.\.)/g, '.')
    .trim();
}

export function formatOrdinal(digits: string): string {
  const suffix = /(?<!1)[123]$/.test(digits) ? ['st', 'nd', 'rd'][Number(digits.at(-1)) - 1] : 'th';
  return digits + suffix;
}
