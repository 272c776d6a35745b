import { isAnimate, isTime, removeMarker, removePhrases } from '../phrases';
import { GENITIVE } from '../tree';
import type { Roles } from './roles';

const FLAVOUR_PATTERN = /^(sweet|bitter|sour|salty|spicy|bland|delicious|tasty)$/;

/** ખમણ લોટમાંથી બને છે, "khaman is made from flour". */
export function convertProduction(roles: Roles): Roles | undefined {
  const hasMaterial = roles.adjuncts.some(
    ({ head, marker }) =>
      marker === 'માંથી' && /^(food|substance|plant)$/.test(head.nounClass ?? ''),
  );
  return roles.verb === 'happen' && hasMaterial ? { ...roles, verb: 'be made' } : undefined;
}

/** ચા મીઠી લાગે છે, "the tea tastes sweet". */
export function convertFlavour(roles: Roles): Roles | undefined {
  const flavour = roles.predicate?.head.english ?? '';
  const isTasted =
    roles.verb === 'look' &&
    FLAVOUR_PATTERN.test(flavour) &&
    !(roles.subject && isAnimate(roles.subject));
  return isTasted ? { ...roles, verb: 'taste' } : undefined;
}

/** એક બાટલીના વીસ રૂપિયા છે, "a bottle costs twenty rupees". */
export function convertPrice(roles: Roles): Roles | undefined {
  const { subject, isExistential, adjuncts } = roles;
  if (!isExistential || subject?.head.english !== 'rupee' || adjuncts.length > 0) return undefined;
  const product = subject.dependents.find(({ marker }) => marker === GENITIVE);
  if (!product || isAnimate(product) || isTime(product)) return undefined;
  return {
    ...roles,
    verb: 'cost',
    isExistential: false,
    subject: removeMarker(product),
    object: { ...subject, dependents: removePhrases(subject.dependents, product) },
  };
}
