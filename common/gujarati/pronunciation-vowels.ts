/** A vowel phone with the context that decides how Gujarati speakers write it. */
export interface VowelContext {
  /** ARPAbet, without the stress digit. */
  phone: string;
  isStressed: boolean;
  /** The letters that spell the vowel, or '' if they are unknown. */
  letters: string;
  /** The phones after the vowel, space-separated and without stress digits. */
  followingPhones: string;
  spelling: string;
}

/** American English has AE in these stems, where Indian English has a long "a". */
const LONG_A_PATTERN =
  /^(ask|aunt|bath(?!e)|cast|chant|fast|grant|pass(e[sd]|ing|port|word|book)?$|past$|path(s|way)?$|rath)|advanc|after|answer|basket|blast|branch|calf|chanc|class(?!i[cf])|command|craft|danc|demand|draft|glanc|glass|graph|grasp|grass|half|last(?!ic)|laugh|mask|master|plant|staff|task|vast/;

const VOWEL_START_PATTERN = /^[AEIOU]/;

function convertUnstressedE(followingPhones: string, spelling: string): string {
  if (followingPhones === 'N T' && spelling.endsWith('ment')) return 'એ';
  return /^(R\b|[NLM]( [^AEIOU]+)?$)/.test(followingPhones) ? 'અ' : 'એ';
}

/** English spells many vowels with one unstressed sound; Indian English follows the letter. */
function convertSchwa({ letters, followingPhones, spelling }: VowelContext): string {
  const isLastSyllable = !/\b[AEIOU]/.test(followingPhones);
  if (followingPhones === '') return 'આ';
  if (letters === 'i' || letters === 'y') return 'ઇ';
  if (letters === 'e') return convertUnstressedE(followingPhones, spelling);
  if (followingPhones === 'JH' || (followingPhones === 'T' && spelling.endsWith('ate'))) return 'એ';
  if (letters === 'o' && /^to[dgmn]/.test(spelling) && !isLastSyllable) return 'ઉ';
  if (followingPhones === 'R IY') return 'અ';
  if (letters === 'o' && !isLastSyllable && !/^co[mnlr]/.test(spelling)) return 'ઓ';
  if (letters === 'u' && /^L\b/.test(followingPhones)) return 'ઉ';
  return 'અ';
}

function convertShortI({ isStressed, letters, followingPhones, spelling }: VowelContext): string {
  if (/^R( [^AEIOU]|$)/.test(followingPhones)) return 'ઇય';
  if (!isStressed && letters === 'e' && /^(G Z|K S)/.test(followingPhones)) return 'એ';
  const isOpenEnding = /^(JH|T|S)$/.test(followingPhones) && /(a[cgt]e|ege|ess)$/.test(spelling);
  return !isStressed && isOpenEnding && letters !== 'i' ? 'એ' : 'ઇ';
}

/**
 * Returns a vowel as independent Gujarati letters. A final ય or વ is a glide that carries the next
 * vowel, if there is one.
 */
export function convertVowel(context: VowelContext): string {
  const { phone, isStressed, letters, followingPhones, spelling } = context;
  const isFinal = followingPhones === '';
  const precedesVowel = VOWEL_START_PATTERN.test(followingPhones);
  switch (phone) {
    case 'AA':
      return /^o|^a[uw]/.test(letters) || /(wh?|qu)a(?!r)/.test(spelling) ? 'ઑ' : 'આ';
    case 'AE':
      return LONG_A_PATTERN.test(spelling) ? 'આ' : 'ઍ';
    case 'AH':
      return isStressed ? 'અ' : convertSchwa(context);
    case 'AO':
      return /o[aou]r|ore(?!i|st)|ory/.test(spelling) ? 'ઓ' : 'ઑ';
    case 'AW':
      return precedesVowel ? 'આવ' : 'આઉ';
    case 'AY':
      return isFinal || /^(AH|ER)/.test(followingPhones) ? 'આય' : 'આઇ';
    case 'EH':
      return letters === 'a' && /arr/.test(spelling) ? 'ઍ' : 'એ';
    case 'EY':
      return /^(AH|ER)/.test(followingPhones) ? 'એય' : 'એ';
    case 'IH':
      return convertShortI(context);
    case 'IY':
      if (followingPhones === 'R') return 'ઇય';
      if (precedesVowel && !followingPhones.startsWith('IH')) return 'ઇય';
      return isStressed || isFinal || followingPhones === 'Z' ? 'ઈ' : 'ઇ';
    case 'OW':
      return 'ઓ';
    case 'OY':
      return isFinal || /^(AH|ER)/.test(followingPhones) ? 'ઑય' : 'ઑઇ';
    case 'UH':
      return 'ઉ';
    case 'UW':
      return isStressed && !precedesVowel ? 'ઊ' : 'ઉ';
    default:
      throw new RangeError(`Expected an ARPAbet vowel, received ${phone}`);
  }
}

/** Returns the letters of each of the `vowelCount` vowels, or [] if they cannot be aligned. */
export function alignVowelLetters(spelling: string, vowelCount: number): string[] {
  const withoutGlides = spelling.replace(/qu/g, 'q').replace(/^y|gu(?=[aei])/g, 'g');
  const withoutSilentE = withoutGlides.replace(/e(?=(s|d|ly|ments?|ful|less|ness)?$)/, '');
  const segmentations = [withoutGlides, withoutSilentE].flatMap((text) => [
    text.match(/[aeiouy]+/g),
    text.match(/(?<=[cstg])i[ao]u?|ai|ay|au|ea|ee|ey|oa|oi|oo|ou|oy|[aeiouy]/g),
  ]);
  return segmentations.find((groups) => groups?.length === vowelCount) ?? [];
}
