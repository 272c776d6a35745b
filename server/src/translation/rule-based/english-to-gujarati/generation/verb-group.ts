import { DEFAULT_AGREEMENT, type VerbAgreement } from '@/common/gujarati/morphology/features';
import { inflectModifier } from '@/common/gujarati/morphology/nominal-inflection';
import { attachPostposition } from '@/common/gujarati/morphology/postpositions';
import { inflectPresentCopula, inflectVerb } from '@/common/gujarati/morphology/verb-inflection';
import type { Modality, Mood, Tense, VerbFeatures } from '../../clause';
import { parseTable } from '../../parse-table';
import { joinWords, type ClauseOptions } from './context';

export interface VerbGroup extends VerbFeatures {
  infinitive: string;
  mood: Mood;
  /** What a finite form agrees with. */
  agreement: VerbAgreement;
  /** What an infinitive agrees with: મારે ચા પીવી છે. */
  infinitiveAgreement: VerbAgreement;
  isResultative?: boolean;
  /** An obligation that recurs is in the present (પડે છે); a single one is in the future. */
  isHabitual?: boolean;
  isSubjunctive?: boolean;
  isCounterfactual?: boolean;
}

const COPULA = 'હોવું';
/** The defective verb of wanting, which has only જોઈએ, જોઈશે and જોઈતું. */
const WANT = 'જોઈવું';
const ADDRESSEE: VerbAgreement = { person: 2, isPlural: true, gender: 'masculine' };
const INCLUSIVE_WE: VerbAgreement = { ...ADDRESSEE, person: 1 };
const MASCULINE_PLURAL: VerbAgreement = { ...ADDRESSEE, person: 3 };

/** Postpositions that follow another form than the infinitive: ખાધા પછી, ખાતાં પહેલાં. */
const PARTICIPLES_BY_POSTPOSITION = parseTable('પછી, વગર = perfective; પહેલાં = imperfective');

function conjugateCopula(group: VerbGroup, tense: Tense = group.tense): string {
  const { agreement, isNegative } = group;
  if (group.isCounterfactual) return joinWords(isNegative && 'ન', 'હોત');
  if (tense === 'past') {
    const form = inflectVerb(COPULA, 'perfective', agreement);
    return isNegative ? form.replace('હત', 'નહોત') : form;
  }
  if (tense === 'future')
    return isNegative
      ? `નહીં ${inflectVerb(COPULA, 'present', agreement)}`
      : inflectVerb(COPULA, 'future', agreement);
  if (group.isSubjunctive)
    return joinWords(isNegative && 'ન', inflectVerb(COPULA, 'present', agreement));
  return isNegative ? 'નથી' : inflectPresentCopula(agreement);
}

function conjugateWant(group: VerbGroup): string {
  if (group.tense === 'future') return group.isNegative ? 'નહીં જોઈએ' : 'જોઈશે';
  if (group.tense === 'present' && !group.isNegative && !group.isSubjunctive) return 'જોઈએ છે';
  return `${inflectModifier('જોઈતું', group.agreement)} ${conjugateCopula(group)}`;
}

/** Conjugates a verb for tense, aspect and negation. */
function conjugateTense(group: VerbGroup): string {
  const { infinitive, agreement, tense, isNegative } = group;
  const inflect = (form: Parameters<typeof inflectVerb>[1]): string =>
    inflectVerb(infinitive, form, agreement);
  if (infinitive === WANT) return conjugateWant(group);
  if (infinitive === COPULA)
    return group.isPerfect && !group.isCounterfactual
      ? conjugateTense({ ...group, infinitive: group.isNegative ? 'થવું' : 'રહેવું' })
      : conjugateCopula(group);
  if (group.isProgressive && (tense === 'past' || isNegative || group.isSubjunctive))
    return joinWords(inflect('imperfective'), conjugateCopula(group));
  if (group.isProgressive && infinitive !== 'રહેવું')
    return joinWords(
      inflect('connective'),
      inflectVerb('રહેવું', 'perfective', agreement),
      conjugateCopula(group),
    );
  if (group.isResultative) return joinWords(inflect('resultative'), conjugateCopula(group));
  if (group.isPerfect) return joinWords(inflect('perfective'), conjugateCopula(group));
  if (group.isCounterfactual) return joinWords(isNegative && 'ન', inflect('counterfactual'));
  if (tense === 'past') return joinWords(inflect('perfective'), isNegative && 'નહીં');
  if (tense === 'future') return isNegative ? `નહીં ${inflect('present')}` : inflect('future');
  if (group.isSubjunctive) return joinWords(isNegative && 'ન', inflect('present'));
  return isNegative
    ? `${inflect('imperfective')} નથી`
    : `${inflect('present')} ${inflectPresentCopula(agreement)}`;
}

function conjugateAbility(group: VerbGroup): string {
  const isAsking =
    group.mood === 'question' && group.agreement.person === 1 && group.tense === 'present';
  const auxiliary = {
    ...group,
    infinitive: 'શકવું',
    isProgressive: false,
    isSubjunctive: group.isSubjunctive || isAsking,
    isCounterfactual: group.isPerfect,
  };
  return `${inflectVerb(group.infinitive, 'connective')} ${conjugateTense(auxiliary)}`;
}

function inflectInfinitive({ infinitive, infinitiveAgreement }: VerbGroup): string {
  return inflectVerb(infinitive, 'infinitive', infinitiveAgreement);
}

function conjugatePossibility(group: VerbGroup): string {
  if (group.isPerfect) return `${conjugateTense({ ...group, tense: 'future' })}`;
  if (group.isNegative) return `કદાચ ${conjugateTense({ ...group, isSubjunctive: true })}`;
  return conjugateAbility(group);
}

const MODAL_CONJUGATIONS: Record<Modality, (group: VerbGroup) => string> = {
  ability: conjugateAbility,
  permission: conjugatePossibility,
  possibility: conjugatePossibility,
  advice: (group) =>
    joinWords(
      group.isNegative && 'ન',
      inflectInfinitive(group),
      group.isPerfect
        ? conjugateWant({
            ...group,
            tense: 'past',
            isNegative: false,
            agreement: group.infinitiveAgreement,
          })
        : 'જોઈએ',
    ),
  obligation: (group) => {
    if (group.isNegative && group.tense === 'present') return MODAL_CONJUGATIONS.need(group);
    const tense = group.tense === 'present' && !group.isHabitual ? 'future' : group.tense;
    return `${inflectInfinitive(group)} ${conjugateTense({ ...group, tense, infinitive: 'પડવું', agreement: group.infinitiveAgreement })}`;
  },
  need: (group) =>
    `${inflectVerb(group.infinitive, 'prospective', { ...DEFAULT_AGREEMENT, gender: 'feminine' })} જરૂર ${conjugateCopula({ ...group, agreement: { ...DEFAULT_AGREEMENT, gender: 'feminine' } })}`,
  desire: (group) =>
    `${inflectInfinitive(group)} ${conjugateCopula({ ...group, agreement: group.infinitiveAgreement })}`,
  intention: (group) =>
    `${inflectVerb(group.infinitive, 'prospective', group.agreement)} ${conjugateCopula(group)}`,
  proposal: (group) => conjugateTense({ ...group, isSubjunctive: true }),
  habit: (group) =>
    group.infinitive === COPULA
      ? conjugateCopula(group, 'past')
      : `${inflectVerb(group.infinitive, 'imperfective', group.agreement)} ${conjugateCopula(group, 'past')}`,
  conditional: (group) =>
    conjugateTense(
      group.isPerfect || group.isCounterfactual
        ? { ...group, isCounterfactual: true }
        : { ...group, tense: 'future' },
    ),
};

/** The passive is the oblique infinitive with -માં and આવવું: કરવામાં આવે છે. */
function splitPassive(infinitive: string): [string, string] {
  return [
    attachPostposition(inflectVerb(infinitive, 'infinitive', DEFAULT_AGREEMENT, 'oblique'), 'માં'),
    'આવવું',
  ];
}

export function conjugateVerb(group: VerbGroup): string {
  const { infinitive, mood, modality, isNegative } = group;
  if (mood === 'imperative')
    return isNegative
      ? `${inflectVerb(infinitive, 'future', ADDRESSEE)} નહીં`
      : inflectVerb(infinitive, 'imperative', ADDRESSEE);
  if (mood === 'hortative')
    return joinWords(isNegative && 'ન', inflectVerb(infinitive, 'present', INCLUSIVE_WE));
  if (!group.isPassive)
    return modality ? MODAL_CONJUGATIONS[modality](group) : conjugateTense(group);
  const active = { ...group, isPassive: false };
  if (modality === 'ability' || modality === 'permission' || modality === 'possibility') {
    return `${inflectVerb(infinitive, 'connective')} ${conjugateTense({ ...active, tense: 'present', infinitive: 'શકાવું' })}`;
  }
  if (modality === 'advice' || modality === 'obligation' || modality === 'need')
    return conjugateVerb(active);
  const [participle, auxiliary] = splitPassive(infinitive);
  return `${participle} ${conjugateVerb({ ...active, infinitive: auxiliary })}`;
}

/** Returns the verb of a non-finite clause in the form that `ending` names. */
export function inflectNonFiniteVerb(
  group: VerbGroup,
  { ending = 'direct', headAgreement }: ClauseOptions,
): string {
  const { infinitive } = group;
  const negation = group.isNegative ? 'ન ' : '';
  if (ending === 'direct') return negation + inflectInfinitive(group);
  if (ending === 'conjunctive')
    return group.isNegative
      ? `${inflectVerb(infinitive, 'perfective', MASCULINE_PLURAL)} વગર`
      : inflectVerb(infinitive, 'conjunctive');
  if (ending === 'while')
    return (
      negation + inflectVerb(infinitive, 'imperfective', { ...DEFAULT_AGREEMENT, isPlural: true })
    );
  if (ending === 'તી વખતે')
    return `${negation}${inflectVerb(infinitive, 'imperfective', { ...DEFAULT_AGREEMENT, gender: 'feminine' })} વખતે`;
  if (ending === 'attributive') {
    if (infinitive === COPULA && group.isResultative) return negation;
    const form = group.isPassive || group.isResultative ? 'resultative' : 'imperfective';
    return (
      negation +
      inflectVerb(
        infinitive,
        form,
        { ...DEFAULT_AGREEMENT, ...headAgreement },
        headAgreement?.isOblique ? 'oblique' : 'direct',
      )
    );
  }
  const form = (PARTICIPLES_BY_POSTPOSITION.get(ending) ?? 'infinitive') as
    'infinitive' | 'perfective' | 'imperfective';
  const oblique = negation + inflectVerb(infinitive, form, MASCULINE_PLURAL);
  return ending === 'bare' ? oblique : attachPostposition(oblique, ending);
}
