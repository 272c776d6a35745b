import { hasCategory } from '../phrases';
import { MONTHS } from '../tables/noun-classes';
import type { Phrase } from '../tree';
import { renderModifier } from './modifiers';
import { formatOrdinal, joinWords } from './orthography';

const CLOCK_FRACTIONS: Record<string, string> = {
  સાડા: 'half past',
  સવા: 'quarter past',
  પોણા: 'quarter to',
};
/** દોઢ and અઢી contain their hour. */
const HALF_HOURS: Record<string, string> = { દોઢ: 'half past one', અઢી: 'half past two' };

function renderClockTime(hour: Phrase): string | undefined {
  const fraction = CLOCK_FRACTIONS[hour.dependents.at(-1)?.head.lemma ?? ''];
  const limiters = hour.dependents.slice(0, -1).map(renderModifier);
  if (fraction) return joinWords(...limiters, fraction, hour.head.english);
  return hour.head.english.includes(':') ? renderModifier(hour) : HALF_HOURS[hour.head.lemma];
}

/** Renders the times and dates that English words differently: સાડા પાંચ વાગ્યે, 20 તારીખ, મે મહિનો. */
export function renderTimeExpression({ head, dependents, label }: Phrase): string | undefined {
  const [modifier] = dependents;
  if (!modifier || dependents.length > 1 || label) return undefined;
  const { english } = modifier.head;
  if (head.english === "o'clock" && hasCategory(modifier, 'numeral'))
    return renderClockTime(modifier);
  if (head.english === 'date' && /^\d\d?$/.test(english) && !modifier.coordination)
    return `the ${formatOrdinal(english)}`;
  if (head.english === 'month' && MONTHS.has(english) && !modifier.label && !modifier.coordination)
    return english;
  return head.english === 'hour' && english === 'half'
    ? `${renderModifier(modifier)} an hour`
    : undefined;
}
