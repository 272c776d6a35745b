import { inflect, type InflectionKind } from '@/common/english/inflect';
import { MODAL_VERBS } from '@/common/english/verb-tables';
import { parseWordSet } from '@/common/english/word-list';
import type { Modality } from '../../clause';
import type { VerbGroup } from '../tree';

/** The first auxiliary is apart, because questions, negation and adverbs refer to it. */
export interface VerbPhrase {
  operator?: string;
  rest: string;
}

/** A verb, and the form in which the verb after it stands. */
type Link = [verb: string, nextForm?: InflectionKind];

const STATIVE_VERBS = parseWordSet(`
  be have know want need like love understand believe seem live think belong own remember include
  feel hurt see hear cost hope mean miss`);

/** The verbs of each modality, by tense. */
const MODALS: Record<Modality, [present: string, past: string, future: string]> = {
  ability: ['can', 'could', 'be able to'],
  permission: ['may', 'might', 'may'],
  possibility: ['might', 'might', 'might'],
  advice: ['should', 'should have', 'should'],
  obligation: ['have to', 'have to', 'have to'],
  need: ['need to', 'need to', 'need to'],
  desire: ['want to', 'want to', 'want to'],
  intention: ['be going to', 'be going to', 'be going to'],
  proposal: ['shall', 'should', 'shall'],
  habit: ['used to', 'used to', 'used to'],
  conditional: ['would have', 'would have', 'would have'],
};

function listModalLinks({ modality, tense, isInferred }: VerbGroup): Link[] {
  if (isInferred) return [['must']];
  const modal = modality && MODALS[modality][['present', 'past', 'future'].indexOf(tense)];
  const links: Link[] =
    tense === 'future' && !MODAL_VERBS.has(modal?.split(' ')[0] ?? '') ? [['will']] : [];
  return modal
    ? [...links, [modal, modal.endsWith(' have') ? 'pastParticiple' : undefined]]
    : links;
}

function listLinks(verb: string, features: VerbGroup): Link[] {
  const { isPerfect, isProgressive, isPassive, catenative, modality } = features;
  const links = listModalLinks(features);
  const isStative = STATIVE_VERBS.has((catenative ?? verb).split(' ')[0] ?? '');
  if (isPerfect && (!modality || modality === 'possibility'))
    links.push(['have', 'pastParticiple']);
  if (isProgressive && !isStative && !catenative && modality !== 'ability')
    links.push(['be', 'presentParticiple']);
  if (catenative) links.push([catenative, catenative === 'keep' ? 'presentParticiple' : undefined]);
  if (isPassive && !verb.startsWith('be ') && verb !== 'be') links.push(['be', 'pastParticiple']);
  return [...links, [verb]];
}

function inflectVerb(verb: string, form: InflectionKind | undefined): string {
  return form ? inflect(verb, form) : verb;
}

function inflectFiniteVerb(verb: string, isPast: boolean, pronoun: string): string {
  const [head = '', ...others] = verb.split(' ');
  const isSingular = ['he', 'she', 'it'].includes(pronoun);
  if (MODAL_VERBS.has(head) || head === 'used') return verb;
  if (head !== 'be')
    return inflectVerb(verb, isPast ? 'past' : isSingular ? 'thirdPerson' : undefined);
  const presentForm = pronoun === 'I' ? 'am' : isSingular ? 'is' : 'are';
  const pastForm = isSingular || pronoun === 'I' ? 'was' : 'were';
  return [isPast ? pastForm : presentForm, ...others].join(' ');
}

function joinLinks(links: Link[], inflectFirst: (verb: string) => string): string {
  return links
    .map(([verb], index) =>
      index === 0 ? inflectFirst(verb) : inflectVerb(verb, links[index - 1]?.[1]),
    )
    .join(' ');
}

/** Conjugates `verb` for the subject `pronoun`. With `needsOperator`, it adds "do" if necessary. */
export function conjugateVerb(
  verb: string,
  features: VerbGroup,
  pronoun: string,
  needsOperator: boolean,
): VerbPhrase {
  const links = listLinks(verb === 'find' && features.isProgressive ? 'look for' : verb, features);
  const [firstVerb = '', nextForm] = links[0] ?? [];
  const [head = ''] = firstVerb.split(' ');
  const hasOperator =
    MODAL_VERBS.has(head) || head === 'be' || (head === 'have' && nextForm !== undefined);
  if (needsOperator && !hasOperator) links.unshift(['do']);
  const text = joinLinks(links, (first) =>
    inflectFiniteVerb(first, features.tense === 'past', pronoun),
  );
  if (!hasOperator && !needsOperator) return { rest: text };
  const [operator, ...rest] = text.split(' ');
  return { operator, rest: rest.join(' ') };
}

/** Returns the verbs of a clause without tense, with the first in `form`, or else in the base form. */
export function renderNonFiniteVerb(
  verb: string,
  features: VerbGroup,
  form?: InflectionKind,
): string {
  const modality = features.modality === 'ability' ? undefined : features.modality;
  const catenative = features.modality === 'ability' ? 'be able to' : features.catenative;
  const links = listLinks(verb, {
    ...features,
    tense: 'present',
    modality,
    catenative,
    isProgressive: false,
    isPerfect: false,
  });
  return joinLinks(links, (first) => (MODAL_VERBS.has(first) ? first : inflectVerb(first, form)));
}
