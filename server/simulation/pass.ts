import { SCORE_DECIMALS } from '../../src/api/contract/rules';
import { HIGHEST_SCORE } from '../catalogue/settings';

/**
 * Who applies where, as flat arrays: a national pool has 30 million choices. Users are numbered oldest account
 * first. One more user, numbered `userCount`, has room kept for them: the caller of a run.
 */
export interface Market {
  userCount: number;
  typeCount: number;
  /** By `user * typeCount + type`: the user's `merit` in that score type, or 0 where they apply with none. */
  merits: Float64Array;
  /** User `u` chose the programs from `choices[starts[u]]` up to `choices[starts[u + 1]]`, best first. */
  starts: Int32Array;
  choices: Int32Array;
  /** By program. */
  seats: Int32Array;
  types: Uint8Array;
}

/** The arrays that change as seats are taken and given up. */
export interface Seating {
  /** By user: the index of the choice that holds them; their number of choices if none does. */
  positions: Uint8Array;
  /** From `seatStarts[program]`: the priorities of its holders, best first. */
  holders: Int32Array;
  taken: Int32Array;
  /** By program: the priority of the last holder once it is full, else OPEN. */
  cutOffs: Int32Array;
}

export interface Pass extends Market, Seating {
  /** Indexes of `merits`, best first. */
  order: Int32Array;
  /** Indexed like `merits`; lower is better. Place `i` in `order` has 2i + 1, which leaves the even ones for a caller. */
  priorities: Int32Array;
  seatStarts: Int32Array;
  /** From `waitingStarts[program]`: the users that it turned away, best first. */
  waiting: Int32Array;
  waitingStarts: Int32Array;
}

export const OPEN = 2 ** 31 - 1;

const DIGIT = 2 ** 13;
const SCORE_SPAN = 2 ** 27;

/** Rank, then score, as one positive whole number below 2^52. Lower is better. */
export const merit = (rank: number, score: number): number =>
  rank * SCORE_SPAN + Math.round((HIGHEST_SCORE - score) * 10 ** SCORE_DECIMALS) + 1;

/** Turns counts, stored one place up, into the offsets at which each run starts. */
function accumulate(counts: Int32Array): Int32Array {
  for (let at = 1; at < counts.length; at++) counts[at] += counts[at - 1];
  return counts;
}

/** A radix sort: several times quicker than a comparator here, and stable, so ties go to the older account. */
function orderByMerit(merits: Float64Array): Int32Array {
  let length = 0;
  let order = new Int32Array(merits.length);
  for (let at = 0; at < merits.length; at++) if (merits[at] > 0) order[length++] = at;
  order = order.slice(0, length);
  let next = new Int32Array(length);
  const digits = new Uint16Array(length);
  for (let scale = 1; scale > DIGIT ** -4; scale /= DIGIT) {
    const offsets = new Int32Array(DIGIT + 1);
    for (let at = 0; at < length; at++) {
      digits[at] = (merits[order[at]] * scale) & (DIGIT - 1);
      offsets[digits[at] + 1]++;
    }
    accumulate(offsets);
    for (let at = 0; at < length; at++) next[offsets[digits[at]]++] = order[at];
    [order, next] = [next, order];
  }
  return order;
}

export const priorityAt = (pass: Pass, user: number, program: number): number =>
  pass.priorities[user * pass.typeCount + pass.types[program]];

/** Gives a seat, in the place of the last holder if the program is full. */
export function seat(
  { holders, taken, cutOffs, seats, seatStarts }: Pass,
  program: number,
  priority: number,
): void {
  const first = seatStarts[program];
  if (taken[program] < seats[program]) taken[program]++;
  let at = first + taken[program] - 1;
  for (; at > first && holders[at - 1] > priority; at--) holders[at] = holders[at - 1];
  holders[at] = priority;
  if (taken[program] === seats[program]) cutOffs[program] = holders[first + seats[program] - 1];
}

/** Deferred acceptance for one more user: they apply down their list, and so does whoever they push out. */
export function apply(pass: Pass, applicant: number): void {
  const { starts, choices, positions, cutOffs, order, typeCount, priorities, types } = pass;
  for (let user = applicant; ; positions[user]++) {
    const end = starts[user + 1];
    const row = user * typeCount;
    let at = starts[user] + positions[user];
    while (at < end && priorities[row + types[choices[at]]] > cutOffs[choices[at]]) at++;
    positions[user] = at - starts[user];
    if (at === end) return;
    const program = choices[at];
    const pushedOut = cutOffs[program];
    seat(pass, program, priorities[row + types[program]]);
    if (pushedOut === OPEN) return;
    user = pushedOut % 2 === 1 ? (order[pushedOut >> 1] / typeCount) | 0 : pass.userCount;
  }
}

function listWaiting(pass: Pass): void {
  const { order, starts, choices, positions, types, typeCount, userCount, waitingStarts } = pass;
  for (let user = 0; user < userCount; user++) {
    for (let at = starts[user], end = at + positions[user]; at < end; at++) waitingStarts[choices[at] + 1]++;
  }
  const next = accumulate(waitingStarts).slice();
  const waiting = (pass.waiting = new Int32Array(next[next.length - 1]));
  for (let place = 0; place < order.length; place++) {
    const user = (order[place] / typeCount) | 0;
    const type = order[place] - user * typeCount;
    for (let at = starts[user], end = at + positions[user]; at < end; at++) {
      if (types[choices[at]] === type) waiting[next[choices[at]]++] = user;
    }
  }
}

/** Places everyone by applicant-proposing deferred acceptance. */
export function runPass(market: Market): Pass {
  const { seats, merits, userCount, typeCount } = market;
  const order = orderByMerit(merits);
  const priorities = new Int32Array(merits.length);
  for (let place = 0; place < order.length; place++) priorities[order[place]] = 2 * place + 1;
  const seatStarts = new Int32Array(seats.length + 1);
  seatStarts.set(seats, 1);
  accumulate(seatStarts);
  const pass: Pass = {
    ...market,
    order,
    priorities,
    seatStarts,
    positions: new Uint8Array(userCount + 1),
    holders: new Int32Array(seatStarts[seats.length]),
    taken: new Int32Array(seats.length),
    cutOffs: seats.map((count) => (count > 0 ? OPEN : -1)),
    waiting: new Int32Array(0),
    waitingStarts: new Int32Array(seats.length + 1),
  };
  // Any order gives the same placement. Best first means that few are pushed out again.
  const applied = new Uint8Array(userCount);
  for (let place = 0; place < order.length; place++) {
    const user = (order[place] / typeCount) | 0;
    if (applied[user]) continue;
    applied[user] = 1;
    apply(pass, user);
  }
  listWaiting(pass);
  return pass;
}
