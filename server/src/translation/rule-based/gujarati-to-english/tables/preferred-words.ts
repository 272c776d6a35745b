import { parseTable } from '../../parse-table';

/** The English for common nouns whose best-ranked headword is not their usual sense. */
export const PREFERRED_NOUNS = parseTable(`
  વાગ્યું = o'clock; રૂપિયો, રૂ = rupee; પૈસા = money; લોકો = people; ટકા = percent; વાર, વખત = time
  આજ = today; કાલ, આવતીકાલ = tomorrow; ગઈકાલ = yesterday`);

export const PREFERRED_ADJECTIVES = parseTable(`
  બીજું = other; પહેલું, પ્રથમ = first; ગયું, છેલ્લું, ગત = last; આવતું, આગામી = next; આખું = whole`);
