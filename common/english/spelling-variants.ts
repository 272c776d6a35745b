/** Fragments that differ between British and American spelling, as `british:american`. */
const FRAGMENT_PAIRS = `
  aeroplane:airplane aluminium:aluminum analogue:analog artefact:artifact catalogue:catalog
  cheque:check cosy:cozy defence:defense dialogue:dialog doughnut:donut draught:draft
  enquir:inquir gaol:jail grey:gray jewellery:jewelry kerb:curb licence:license
  manoeuvre:maneuver manoeuvr:maneuver mould:mold moult:molt moustache:mustache offence:offense
  plough:plow practis:practic pretence:pretense programme:program pyjama:pajama sceptic:skeptic
  smoulder:smolder speciality:specialty sulph:sulf tyre:tire whisky:whiskey
  yoghurt:yogurt judgement:judgment acknowledgement:acknowledgment ageing:aging chilli:chili
  enrol:enroll fulfil:fulfill instal:install instil:instill distil:distill skilful:skillful
  wilful:willful woollen:woolen omelette:omelet
  aemi:emi aesth:esth aeolog:eolog paed:ped haem:hem gynaec:gynec faec:fec caesar:cesar
  palaeo:paleo mediaev:mediev foet:fet oestr:estr oesoph:esoph rrhoea:rrhea oedema:edema
  homoeo:homeo`
  .trim()
  .split(/\s+/)
  .map((pair) => pair.split(':'));

/** The stems of the words that end in -our in Britain and -or in America. */
const OUR_STEMS =
  'arb|ard|arm|behavi|cand|clam|col|demean|endeav|fav|ferv|flav|glam|harb|hon|hum|lab|neighb|od|parl|ranc|rig|rum|sav|savi|splend|succ|tum|val|vap|vig';
const RE_STEMS = 'calib|cent|fib|lit|lust|meag|met|mit|och|sab|scept|somb|spect|theat';
const ISE_ENDINGS = '(e|es|ed|er|ers|ing|able|ation|ations|ational)\\b';
const DOUBLED_L_ENDINGS = '(ed|ing|er|ers|or|ors|ous|ist|ists)\\b';

const SUFFIX_RULES: [RegExp, string][] = [
  [new RegExp(`(${OUR_STEMS})our`), '$1or'],
  [new RegExp(`(${OUR_STEMS})or`), '$1our'],
  [new RegExp(`(${RE_STEMS})re(s?)\\b`), '$1er$2'],
  [new RegExp(`(${RE_STEMS})er(s?)\\b`), '$1re$2'],
  [new RegExp(`([a-z]{3}[iy])s${ISE_ENDINGS}`), '$1z$2'],
  [new RegExp(`([a-z]{3}[iy])z${ISE_ENDINGS}`), '$1s$2'],
  [new RegExp(`([aeiou][a-z]*[ae])ll${DOUBLED_L_ENDINGS}`), '$1l$2'],
  [new RegExp(`([aeiou][a-z]*[ae])l${DOUBLED_L_ENDINGS}`), '$1ll$2'],
];

/**
 * Returns the possible British or American counterparts of a lower-case word.
 * No word list is consulted, so callers filter by their own.
 */
export function listSpellingVariants(word: string): string[] {
  const variants = new Set(SUFFIX_RULES.map(([pattern, text]) => word.replace(pattern, text)));
  for (const [british = '', american = ''] of FRAGMENT_PAIRS) {
    if (word.includes(british)) variants.add(word.replace(british, american));
    if (word.includes(american)) variants.add(word.replace(american, british));
  }
  variants.delete(word);
  return [...variants];
}
