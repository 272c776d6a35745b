import { segmentWord } from '@/common/gujarati/morphology/analyze-word';
import { ERGATIVE_SUFFIX } from '@/common/gujarati/morphology/postpositions';
import { ERGATIVE, GENITIVE, type CaseMarking } from '../tree';

export interface Segmentation extends CaseMarking {
  host: string;
  clitic?: string;
  cost: number;
}

const SUFFIX_COST = 0.35;
const CLITIC_COST = 1.2;
const MISSPELLED_SUFFIX_COST = 1;

/** Converts a postposition as it is spelled to its citation form. */
export function convertSuffix(suffix: string): CaseMarking {
  if (suffix === ERGATIVE_SUFFIX) return { marker: ERGATIVE };
  if (suffix.startsWith('વાળ')) return { marker: 'વાળું', isAttributive: true };
  const [, inner] = /^(.*)ન(?:ો|ી|ું|ાં?)$/.exec(suffix) ?? [];
  if (inner === undefined) return { marker: suffix };
  return { marker: inner || GENITIVE, isAttributive: true };
}

function listSegmentations(text: string, baseCost: number): Segmentation[] {
  return segmentWord(text).map(({ host, postposition = '', clitic }) => ({
    host,
    clitic,
    ...convertSuffix(postposition),
    cost: baseCost + (postposition ? SUFFIX_COST : 0) + (clitic ? CLITIC_COST : 0),
  }));
}

/** Returns each division of `text` into a host and suffixes, also where an anusvara is omitted. */
export function segmentSuffixes(text: string): Segmentation[] {
  const standardSpelling = text.replace(/(?<=..)(ુ$|મા(?=થી$|$))/, '$1ં');
  const variants =
    standardSpelling === text ? [] : listSegmentations(standardSpelling, MISSPELLED_SUFFIX_COST);
  // The ablative can follow the locative: બારીએથી, ઘરેથી.
  const ablatives = /..[ેએ]થી$/.test(text)
    ? ['થી', 'ાથી'].flatMap((ending) =>
        listSegmentations(text.replace(/[ેએ]થી$/, ending), SUFFIX_COST),
      )
    : [];
  return [...listSegmentations(text, 0), ...variants, ...ablatives];
}
