import { type AliasTable, INSTITUTION_ALIASES, SUBJECT_ALIASES } from './aliases';
import { EXAMS, type Program, type SearchQuery } from './schemas';
import { fold, memoize, words } from './text';

export const PAGE_SIZE = 20;

const FACETS = ['exam', 'scoreType', 'city', 'institutionType'] as const;
const FILLERS = new Set(['ve', 'and', 'of', 'the', 'bolumu']);
/** More than any field's weight, so that a whole word always beats the start of a longer one. */
const WHOLE_WORD = 40;
/** Marks a posting whose word is not in the text, so that `medi` finds Medipol before medicine. */
const ALIAS = 128;

/** Plain data, so that a worker thread can build it. A document is a position in the ordered programs. */
export interface SearchIndex {
  /** Sorted. Word `w` has the postings from `starts[w]` to `starts[w + 1]`, so a prefix has one run of them. */
  vocabulary: string[];
  starts: Int32Array;
  /** `document << 8 | weight`. */
  postings: Int32Array;
  facets: { values: string[]; ofDocument: Uint16Array }[];
  hasQuota: Uint16Array;
  /** Room for a search to work in, one entry a document. */
  tallies: Int32Array;
  hits: Int32Array;
}

type Term = [word: string, weight: number];

/** The words before any bracket share a bonus, so that `tıp` ranks Tıp above Tıp Mühendisliği. */
function termsOf(text: string, base: number, bonus = 0, aliasTable: AliasTable = []): Term[] {
  const head = words(text.split('(')[0]).filter((word) => !FILLERS.has(word));
  const weigh = (word: string) =>
    head.includes(word) ? base + Math.floor(bonus / head.length) : Math.min(base, 3);
  const terms = words(text).map((word): Term => [word, weigh(word)]);
  // People ask for mühendislik and öğretmenlik; names end in mühendisliği and öğretmenliği.
  for (const [word, weight] of [...terms]) {
    if (/l[iu]g[iu]$/.test(word)) terms.push([`${word.slice(0, -2)}k`, weight | ALIAS]);
  }
  const spaced = ` ${fold(text)} `;
  for (const { phrase, aliases } of aliasTable) {
    if (!spaced.includes(phrase)) continue;
    const weight = weigh(phrase.split(' ')[1]);
    for (const alias of aliases) terms.push([alias, weight | ALIAS]);
  }
  return terms;
}

const cutOffScore = (program: Program) => (program.underFilled ? 0 : (program.minScore ?? 0));
const NO_RANK = Number.MAX_SAFE_INTEGER;

/** Equal matches come most selective first. */
const bySelectivity = (a: Program, b: Program) =>
  EXAMS.indexOf(a.exam) - EXAMS.indexOf(b.exam) ||
  (a.baseRank ?? NO_RANK) - (b.baseRank ?? NO_RANK) ||
  cutOffScore(b) - cutOffScore(a) ||
  (a.id < b.id ? -1 : 1);

export function buildSearchIndex(programs: Program[]): { index: SearchIndex; ordered: Program[] } {
  const ordered = programs.filter((program) => program.active).sort(bySelectivity);
  const nameTerms = memoize((text) => termsOf(text, 10, 24, SUBJECT_ALIASES));
  const institutionTerms = memoize((text) => termsOf(text, 4, 6, INSTITUTION_ALIASES));
  const cityTerms = memoize((text) => termsOf(text, 3));
  const otherTerms = memoize((text) => termsOf(text, 1));

  const postingsOf = new Map<string, number[]>();
  ordered.forEach((program, position) => {
    const fields = [
      nameTerms(program.name),
      institutionTerms(program.institution),
      cityTerms(program.city ?? ''),
      otherTerms(`${program.faculty ?? ''} ${program.exam}`),
      words(program.code).map((word): Term => [word, 1]),
    ];
    for (const terms of fields) {
      for (const [word, weight] of terms) {
        let list = postingsOf.get(word);
        if (!list) postingsOf.set(word, (list = []));
        list.push((position << 8) | weight);
      }
    }
  });

  const vocabulary = [...postingsOf.keys()].sort();
  const lists = vocabulary.map((word) => postingsOf.get(word) ?? []);
  const starts = new Int32Array(vocabulary.length + 1);
  lists.forEach((list, word) => (starts[word + 1] = starts[word] + list.length));
  const postings = new Int32Array(starts[vocabulary.length]);
  lists.forEach((list, word) => postings.set(list, starts[word]));

  const facets = FACETS.map((facet) => {
    const values: string[] = [];
    const idOf = memoize((text) => {
      const known = values.indexOf(fold(text));
      return known < 0 ? values.push(fold(text)) - 1 : known;
    });
    return { values, ofDocument: Uint16Array.from(ordered, (program) => idOf(program[facet] ?? '')) };
  });
  const hasQuota = Uint16Array.from(ordered, (program) => (program.quota ? 1 : 0));
  return {
    index: {
      vocabulary,
      starts,
      postings,
      facets,
      hasQuota,
      tallies: new Int32Array(ordered.length),
      hits: new Int32Array(ordered.length),
    },
    ordered,
  };
}

/** How many of the first `length` positions satisfy a test that holds up to some point and never after. */
export function countWhile(length: number, holds: (position: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * A document's tally: how many tokens it has matched in a row, the sum of their scores, and the last one's score.
 * As one number it costs one read a posting.
 */
const MATCHED_SHIFT = 24;
const SUM_SHIFT = 8;
const SUM_MASK = 0xffff << SUM_SHIFT;

/** The postings of the words that start with a token. Those of the token as a whole word come first. */
function rangeOf({ vocabulary, starts }: SearchIndex, token: string) {
  const first = countWhile(vocabulary.length, (word) => vocabulary[word] < token);
  const beyond = countWhile(vocabulary.length, (word) => word < first || vocabulary[word].startsWith(token));
  return {
    from: starts[first],
    to: starts[beyond],
    wholeWordEnd: vocabulary[first] === token ? starts[first + 1] : 0,
  };
}

/** Tallies one more token. The documents still in the running go to the start of `hits`; this gives their number. */
function tallyToken(
  { postings, tallies, hits }: SearchIndex,
  range: ReturnType<typeof rangeOf>,
  done: number,
): number {
  let count = 0;
  for (let at = range.from; at < range.to; at++) {
    const posting = postings[at];
    const tally = tallies[posting >> 8];
    const matched = tally >> MATCHED_SHIFT;
    if (matched < done) continue;
    if (matched === done) hits[count++] = posting >> 8;
    const weight = posting & (ALIAS - 1);
    const score = at < range.wholeWordEnd ? weight + WHOLE_WORD : posting & ALIAS ? weight >> 3 : weight;
    const gain = score - (matched > done ? tally & 0xff : 0);
    if (gain < 0) continue;
    tallies[posting >> 8] =
      ((done + 1) << MATCHED_SHIFT) | ((tally & SUM_MASK) + (gain << SUM_SHIFT)) | score;
  }
  return count;
}

type Filter = { ofDocument: Uint16Array; id: number };

/** The best `needed` of the hits that pass the filters, by score and then by position. */
function bestOf({ tallies, hits }: SearchIndex, count: number, filters: Filter[], needed: number): number[] {
  const best = new Float64Array(Math.min(count, 4 * needed));
  let length = 0;
  let worst = Infinity;
  scan: for (let hit = 0; hit < count; hit++) {
    const position = hits[hit];
    const key = (SUM_MASK - (tallies[position] & SUM_MASK)) * tallies.length + position;
    if (key > worst) continue;
    for (let at = 0; at < filters.length; at++)
      if (filters[at].ofDocument[position] !== filters[at].id) continue scan;
    best[length++] = key;
    if (length < 4 * needed) continue;
    length = needed;
    worst = best.sort()[needed - 1];
  }
  return Array.from(best.subarray(0, length).sort(), (key) => key % tallies.length);
}

/** One page of documents that hold the start of every word of the query, best match first. */
export function search(
  index: SearchIndex,
  query: SearchQuery,
): { documents: number[]; nextPage: number | null } {
  const typed = [...new Set(words(query.q ?? ''))];
  const telling = typed.filter((word) => !FILLERS.has(word));
  const tokens = telling.length > 0 ? telling : typed;
  if (tokens.length === 0 && query.q?.trim()) return { documents: [], nextPage: null };

  const filters = FACETS.flatMap((facet, position) => {
    const wanted = query[facet]?.trim();
    const { values, ofDocument } = index.facets[position];
    return wanted ? { ofDocument, id: fold(wanted) ? values.indexOf(fold(wanted)) : -1 } : [];
  });
  if (query.hasQuota) filters.push({ ofDocument: index.hasQuota, id: 1 });
  index.tallies.fill(0);
  let count = index.hits.length;
  if (tokens.length === 0)
    for (let position = 0; position < count; position++) index.hits[position] = position;
  // Rarest first, so that the long runs of common words are mostly skipped.
  const ranges = tokens.map((token) => rangeOf(index, token)).sort((a, b) => a.to - a.from - (b.to - b.from));
  ranges.forEach((range, done) => (count = tallyToken(index, range, done)));
  const page = query.page ?? 1;
  const needed = page * PAGE_SIZE + 1;
  const found = bestOf(index, count, filters, needed);
  return {
    documents: found.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    nextPage: found.length >= needed ? page + 1 : null,
  };
}
