import { parseWordSet, parseWordTable } from './word-list';

/** Rows of `singular plural...`, the usual plural first. */
export const IRREGULAR_PLURALS = parseWordTable(`
  alga algae, alumnus alumni, antenna antennas antennae, appendix appendices appendixes, axis axes,
  bacillus bacilli, bacterium bacteria, bronchus bronchi, cactus cacti cactuses, calf calves,
  child children, corpus corpora, criterion criteria, curriculum curricula curriculums, datum data,
  dwarf dwarfs dwarves, elf elves, fish fish fishes, focus focuses foci, foot feet,
  formula formulas formulae, fungus fungi, genus genera, goose geese, half halves, hoof hooves hoofs,
  index indexes indices, knife knives, larva larvae, leaf leaves, life lives, loaf loaves,
  locus loci, louse lice, man men, matrix matrices, medium media mediums,
  memorandum memoranda memorandums, millennium millennia, mitochondrion mitochondria, mouse mice,
  nebula nebulae, nucleus nuclei, ovum ova, ox oxen, passerby passersby,
  penny pennies pence, person people persons, phenomenon phenomena, phylum phyla, pupa pupae,
  quiz quizzes, radius radii, scarf scarves, self selves, sheaf sheaves, shelf shelves,
  spectrum spectra, stimulus stimuli, stoma stomata, stratum strata, syllabus syllabuses syllabi,
  thief thieves, tooth teeth, vertebra vertebrae, vertex vertices, vortex vortices, wharf wharves,
  wife wives, wolf wolves, woman women`);

/** A compound that ends in one of these nouns inflects like it: grandchild, grandchildren. */
export const COMPOUND_HEAD_PATTERN = /(child|fish|foot|knife|leaf|man|shelf|tooth|wife|wolf)$/;

/** Regular nouns that look like such a compound. */
export const REGULAR_COMPOUND_NOUNS = parseWordSet(`
  brahman caiman doberman german human ottoman roman shaman superhuman talisman walkman`);

export const PLURALS_IN_OES = parseWordSet(`
  buffalo cargo domino echo embargo go hero mango mosquito motto no potato superhero tomato tornado
  torpedo veto volcano`);

/** Nouns whose final `ch` is pronounced k, so that the plural adds only `s`. */
export const HARD_CH_PATTERN = /(stomach|monarch|patriarch|matriarch|oligarch|epoch|eunuch|tech)$/;

/** Countable nouns with one form for singular and plural, and nouns that are already plural. */
export const INVARIANT_NOUNS = parseWordSet(`
  aircraft barracks binoculars bison cattle chassis clothes cod corps crossroads data deer goods
  headquarters jeans means media moose offspring pants people pliers police pyjamas pajamas
  reindeer salmon scissors series sheep shorts spacecraft species spectacles swine thanks tongs
  trousers trout`);

/** Nouns that take no plural and no indefinite article in their everyday sense. */
export const UNCOUNTABLE_NOUNS = parseWordSet(`
  accommodation advice agriculture air alcohol aluminium anger applause arithmetic assistance
  attention baggage beef biology blood bravery bread butter buttermilk cash cement chaos chemistry
  chess clay clothing coal coffee confidence copper corn corruption cotton courage cricket curd dal
  darkness diabetes diesel dirt dust education electricity employment energy English
  entertainment equipment evidence faith fame flour fog food freedom fun furniture garbage garlic
  geography ghee ginger gold grammar grass gravity grief Gujarati guilt hair happiness hardware
  hatred health heat help Hindi homework honesty honey hospitality housework humidity hunger
  hydrogen ice ignorance importance independence information intelligence internet jaggery
  jewellery jewelry justice knowledge labour labor laughter leather leisure lightning literature
  love luck luggage machinery mail mankind measles meat milk moisture money mud music mutton nature
  news nitrogen nonsense nutrition oil oxygen patience peace permission petrol poetry pollution
  pork poverty pride progress rain research respect rice rubbish safety salt sand scenery shopping
  silence silver sleep smoke snow software soil soup steam steel stuff sugar sunlight sunshine
  sweat tea tennis thirst thunder tobacco tourism traffic transport turmeric unemployment violence
  warmth water wealth weather welfare wheat wildlife wisdom wood wool work yoga yogurt`);
