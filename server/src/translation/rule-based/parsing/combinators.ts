/**
 * A weighted parser. A parser returns every way to read the tokens from `start`, each with a cost.
 * Rules are memoised and keep the cheapest parse for each end index, so time is polynomial.
 */

export interface Parse<Value> {
  value: Value;
  end: number;
  cost: number;
}

export interface ParserInput<Token> {
  tokens: Token[];
  /** The parses of each rule, by start index. */
  memo: Map<unknown, Parse<unknown>[][]>;
  /** Counts down. At zero, rules stop combining parses, which bounds the time for any input. */
  remainingSteps: number;
}

export type Parser<Token, Value> = (input: ParserInput<Token>, start: number) => Parse<Value>[];

type AnyParser = (input: never, start: number) => Parse<unknown>[];

/** The values that a tuple of parsers produces. */
export type ValuesOf<Parsers extends AnyParser[]> = {
  [Index in keyof Parsers]: ReturnType<Parsers[Index]>[number]['value'];
};

type TokenOf<Parsers extends AnyParser[]> =
  Parsers[number] extends Parser<infer Token, unknown> ? Token : never;

/** Parses that end at one index compete only if they have the same signature. */
type GetSignature<Value> = (value: Value) => string | number | boolean | undefined;

export function createInput<Token>(tokens: Token[], stepLimit: number): ParserInput<Token> {
  return { tokens, memo: new Map(), remainingSteps: stepLimit };
}

/** Adds each parse unless a cheaper rival is present. Of equal rivals, the first stays. */
function addAllIfCheapest<Value>(
  parsesByLength: Parse<Value>[][],
  start: number,
  parses: Parse<Value>[],
  getSignature?: GetSignature<Value>,
): void {
  for (const parse of parses) {
    const rivals = (parsesByLength[parse.end - start] ??= []);
    const signature = rivals.length > 0 ? getSignature?.(parse.value) : undefined;
    const index = rivals.findIndex((rival) => getSignature?.(rival.value) === signature);
    if (index < 0) rivals.push(parse);
    else if (parse.cost < (rivals[index]?.cost ?? 0)) rivals[index] = parse;
  }
}

/** Defines a memoised choice. `listAlternatives` runs on first use, so rules can be recursive. */
export function defineRule<Token, Value>(
  listAlternatives: () => Parser<Token, Value>[],
  getSignature?: GetSignature<Value>,
): Parser<Token, Value> {
  let alternatives: Parser<Token, Value>[] | undefined;
  return function parseRule(input, start) {
    if (start >= input.tokens.length) return [];
    const parsesByStart = input.memo.get(parseRule) ?? [];
    const memoisedParses = parsesByStart[start];
    if (memoisedParses) return memoisedParses as Parse<Value>[];
    input.memo.set(parseRule, parsesByStart);
    // A left-recursive call finds this empty list and fails.
    parsesByStart[start] = [];
    const parsesByLength: Parse<Value>[][] = [];
    for (const alternative of (alternatives ??= listAlternatives())) {
      addAllIfCheapest(parsesByLength, start, alternative(input, start), getSignature);
    }
    return (parsesByStart[start] = flatten(parsesByLength));
  };
}

/** Several times faster than `Array.prototype.flat`, which dominates the profile otherwise. */
function flatten<Item>(groups: (Item[] | undefined)[]): Item[] {
  const items: Item[] = [];
  for (const group of groups) if (group) items.push(...group);
  return items;
}

/** Matches `parsers` in order. `build` returns undefined to reject the combination. */
export function sequence<Parsers extends AnyParser[], Value>(
  parsers: [...Parsers],
  build: (...values: ValuesOf<Parsers>) => Value | undefined,
  cost: number | ((...values: ValuesOf<Parsers>) => number) = 0,
): Parser<TokenOf<Parsers>, Value> {
  type Token = TokenOf<Parsers>;

  /** Matches the parsers after those that gave `values`, and adds each result to `parses`. */
  function matchRest(
    input: ParserInput<Token>,
    values: unknown[],
    end: number,
    partialCost: number,
    parses: Parse<Value>[],
  ): void {
    const parser = parsers[values.length] as Parser<Token, unknown> | undefined;
    if (parser === undefined) {
      const value = build(...(values as ValuesOf<Parsers>));
      if (value === undefined) return;
      const ruleCost = typeof cost === 'number' ? cost : cost(...(values as ValuesOf<Parsers>));
      if (ruleCost < Infinity) parses.push({ value, end, cost: partialCost + ruleCost });
      return;
    }
    for (const parse of parser(input, end)) {
      if (--input.remainingSteps < 0) return;
      values.push(parse.value);
      matchRest(input, values, parse.end, partialCost + parse.cost, parses);
      values.pop();
    }
  }

  return (input, start) => {
    const parses: Parse<Value>[] = [];
    matchRest(input, [], start, 0, parses);
    return parses;
  };
}

export function optional<Token, Value>(
  parser: Parser<Token, Value>,
): Parser<Token, Value | undefined> {
  return (input, start) => [{ value: undefined, end: start, cost: 0 }, ...parser(input, start)];
}

/** One way to extend a value by the phrase that follows it. */
export interface Extension<Token, Value> {
  apply: (input: ParserInput<Token>, parse: Parse<Value>) => Parse<Value>[];
}

/** `getCost` returns Infinity where `value` does not accept the phrase. */
export function defineExtension<Token, Value, Next>(
  parser: Parser<Token, Next>,
  attach: (value: Value, next: Next) => Value,
  getCost: (value: Value, next: Next) => number,
): Extension<Token, Value> {
  return {
    apply: (input, { value, end, cost }) => {
      const parses: Parse<Value>[] = [];
      for (const next of parser(input, end)) {
        if (--input.remainingSteps < 0) break;
        const totalCost = cost + next.cost + getCost(value, next.value);
        if (totalCost === Infinity) continue;
        parses.push({ value: attach(value, next.value), end: next.end, cost: totalCost });
      }
      return parses;
    },
  };
}

/** Matches `base` and then any number of `extensions`. This replaces left recursion. */
export function extend<Token, Value>(
  base: Parser<Token, Value>,
  extensions: Extension<Token, Value>[],
  getSignature?: GetSignature<Value>,
): Parser<Token, Value> {
  return (input, start) => {
    const parsesByLength: Parse<Value>[][] = [];
    addAllIfCheapest(parsesByLength, start, base(input, start), getSignature);
    for (let length = 0; length < parsesByLength.length; length++) {
      for (const parse of parsesByLength[length] ?? []) {
        for (const extension of extensions) {
          addAllIfCheapest(parsesByLength, start, extension.apply(input, parse), getSignature);
        }
      }
    }
    return flatten(parsesByLength);
  };
}

/** Returns the cheapest series of parses that covers the input. `parser` must match any token. */
export function findCheapestCover<Token, Value>(
  input: ParserInput<Token>,
  parser: Parser<Token, Value>,
): Parse<Value>[] {
  const covers: { parses: Parse<Value>[]; cost: number }[] = [{ parses: [], cost: 0 }];
  for (let start = 0; start < input.tokens.length; start++) {
    const cover = covers[start];
    if (!cover) continue;
    for (const parse of parser(input, start)) {
      const cost = cover.cost + parse.cost;
      if (cost < (covers[parse.end]?.cost ?? Infinity)) {
        covers[parse.end] = { parses: [...cover.parses, parse], cost };
      }
    }
  }
  return covers[input.tokens.length]?.parses ?? [];
}
