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
  hasQuota: Uint8Array;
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
  ordered.forEach((program, document) => {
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
        list.push((document << 8) | weight);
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
  const hasQuota = Uint8Array.from(ordered, (program) => (program.quota ? 1 : 0));
  return { index: { vocabulary, starts, postings, facets, hasQuota }, ordered };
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

/** For each document, how many of the tokens it matched in a row, and the sum of each token's best weight. */
function match({ vocabulary, starts, postings, hasQuota }: SearchIndex, tokens: string[]) {
  const matched = new Uint8Array(hasQuota.length);
  const best = new Uint8Array(hasQuota.length);
  const scores = new Uint16Array(hasQuota.length);
  tokens.forEach((token, done) => {
    const first = countWhile(vocabulary.length, (word) => vocabulary[word] < token);
    const beyond = countWhile(vocabulary.length, (word) => vocabulary[word] < `${token}~`);
    const wholeWordEnd = vocabulary[first] === token ? starts[first + 1] : 0;
    for (let at = starts[first], end = starts[beyond]; at < end; at++) {
      const posting = postings[at];
      const document = posting >> 8;
      if (matched[document] < done) continue;
      const weight = posting & (ALIAS - 1);
      const score = at < wholeWordEnd ? weight + WHOLE_WORD : posting & ALIAS ? weight >> 3 : weight;
      const before = matched[document] > done ? best[document] : 0;
      matched[document] = done + 1;
      if (score < before) continue;
      scores[document] += score - before;
      best[document] = score;
    }
  });
  return { matched, scores };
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
  const { matched, scores } = match(index, tokens);
  const page = query.page ?? 1;
  const needed = page * PAGE_SIZE + 1;
  const byScore: number[][] = [];
  documents: for (let document = 0; document < matched.length; document++) {
    if (matched[document] !== tokens.length || (query.hasQuota && !index.hasQuota[document])) continue;
    for (const { ofDocument, id } of filters) if (ofDocument[document] !== id) continue documents;
    const equals = (byScore[scores[document]] ??= []);
    if (equals.length < needed) equals.push(document);
    else if (tokens.length === 0) break;
  }
  const found = byScore.reverse().flat();
  return {
    documents: found.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
    nextPage: found.length >= needed ? page + 1 : null,
  };
}
