/** Writes a Vosk (Kaldi nnet3) model in which each word is one tone. It does not recognize speech. */
import fs from 'node:fs';
import path from 'node:path';

export const FREQUENCIES_BY_WORD: Record<string, number> = { તમે: 500, કેમ: 1200, છો: 2600 };

const WORDS = Object.keys(FREQUENCIES_BY_WORD);
const SILENCE_PHONE = 1;
/** Silence, then one phone for each word. */
const PHONES = Array.from({ length: WORDS.length + 1 }, (_, index) => index + 1);
const MEL_BIN_COUNT = 23;
/** The log energy by which a bin must exceed the mean for its word to outscore silence. */
const ENERGY_THRESHOLD = 6;
const WORD_COST = 30;
const FST_SIGNATURE = 2125659606;

function getMelBinIndex(frequency: number): number {
  const [mel = 0, minMel = 0, maxMel = 0] = [frequency, 20, 8000].map(
    (hertz) => 1127 * Math.log(1 + hertz / 700),
  );
  return Math.round(((mel - minMel) / (maxMel - minMel)) * (MEL_BIN_COUNT + 1)) - 1;
}

/** One affine layer, in Kaldi's text format: a word scores its bin's energy minus the mean. */
function createAcousticModel(): string {
  const createRow = (getWeight: (binIndex: number) => number): string =>
    Array.from({ length: MEL_BIN_COUNT }, (_, binIndex) => getWeight(binIndex)).join(' ');
  const wordRows = Object.values(FREQUENCIES_BY_WORD).map((frequency) =>
    createRow((binIndex) => Number(binIndex === getMelBinIndex(frequency)) - 1 / MEL_BIN_COUNT),
  );
  return [
    '<TransitionModel> <Topology> <TopologyEntry>',
    `<ForPhones> ${PHONES.join(' ')} </ForPhones>`,
    '<State> 0 <PdfClass> 0 <Transition> 0 0.5 <Transition> 1 0.5 </State>',
    '<State> 1 </State>',
    '</TopologyEntry> </Topology>',
    `<Triples> ${PHONES.length}`,
    ...PHONES.map((phone) => `${phone} 0 ${phone - 1}`),
    '</Triples>',
    `<LogProbs> [ 0 ${PHONES.map(() => '-0.693147 -0.693147').join(' ')} ]`,
    '</LogProbs> </TransitionModel>',
    '<Nnet3> ',
    `input-node name=input dim=${MEL_BIN_COUNT}`,
    'component-node name=affine component=affine input=input',
    'output-node name=output input=affine objective=linear',
    '',
    '<NumComponents> 1',
    '<ComponentName> affine <FixedAffineComponent> <LinearParams> [',
    `${[createRow(() => 0), ...wordRows].join('\n')} ]`,
    `<BiasParams> [ 0 ${WORDS.map(() => -ENERGY_THRESHOLD).join(' ')} ]`,
    '</FixedAffineComponent>',
    '</Nnet3> <LeftContext> 0 <RightContext> 0 <Priors> [ ]',
    '',
  ].join('\n');
}

const encodeInt32 = (...values: number[]): Buffer => Buffer.from(Int32Array.from(values).buffer);
const encodeInt64 = (...values: number[]): Buffer =>
  Buffer.from(BigInt64Array.from(values.map(BigInt)).buffer);
const encodeFloat = (value: number): Buffer => Buffer.from(Float32Array.of(value).buffer);
const encodeString = (text: string): Buffer =>
  Buffer.concat([encodeInt32(text.length), Buffer.from(text)]);

function encodeArc(transitionId: number, wordId: number, cost: number, nextState: number): Buffer {
  return Buffer.concat([
    encodeInt32(transitionId, wordId),
    encodeFloat(cost),
    encodeInt32(nextState),
  ]);
}

function encodeState(finalCost: number, arcs: Buffer[]): Buffer {
  return Buffer.concat([encodeFloat(finalCost), encodeInt64(arcs.length), ...arcs]);
}

/** An OpenFst graph: state 0 enters a phone, which repeats (id 2p − 1) or returns (id 2p). */
function createDecodingGraph(): Buffer {
  const entryArcs = PHONES.map((phone) =>
    encodeArc(2 * phone - 1, phone - 1, phone === SILENCE_PHONE ? 1 : WORD_COST, phone),
  );
  const phoneStates = PHONES.map((phone) =>
    encodeState(Infinity, [encodeArc(2 * phone - 1, 0, 0, phone), encodeArc(2 * phone, 0, 0, 0)]),
  );
  return Buffer.concat([
    encodeInt32(FST_SIGNATURE),
    encodeString('vector'),
    encodeString('standard'),
    encodeInt32(2, 0), // Version and flags.
    encodeInt64(3, 0, PHONES.length + 1, 0), // Properties, start state, state count and arc count.
    encodeState(0, entryArcs),
    ...phoneStates,
  ]);
}

export function writeVoskModel(outputDirectory: string): void {
  const contentsByPath = {
    'am/final.mdl': createAcousticModel(),
    'graph/HCLG.fst': createDecodingGraph(),
    'graph/words.txt': ['<eps>', ...WORDS].map((word, id) => `${word} ${id}\n`).join(''),
    'conf/fbank.conf': `--num-mel-bins=${MEL_BIN_COUNT}\n--sample-frequency=16000\n`,
    'conf/model.conf': [
      '--acoustic-scale=1.0',
      '--frame-subsampling-factor=3',
      '--beam=40',
      '--lattice-beam=2',
      `--endpoint.silence-phones=${SILENCE_PHONE}\n`,
    ].join('\n'),
  };
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(outputDirectory, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, content);
  }
}
