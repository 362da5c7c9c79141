/** The largest change of candidate between neighbouring rows. */
const MAX_JUMP = 3;
/** Rows that are visited again before the start and after the end, so that the two ends meet. */
const OVERLAP_ROW_COUNT = 16;

/**
 * Viterbi search over a closed loop of rows: returns one candidate index per row of `scores`,
 * maximising their total score minus `jumpPenalty` times each squared change of index.
 */
export function findSmoothPath(scores: Float32Array[], jumpPenalty: number): number[] {
  const overlap = Math.min(OVERLAP_ROW_COUNT, scores.length);
  const rows = [...scores.slice(-overlap), ...scores, ...scores.slice(0, overlap)];
  const candidateCount = scores[0].length;
  const predecessors = new Uint8Array(rows.length * candidateCount);
  let totals = new Float64Array(candidateCount);
  rows.forEach((row, rowIndex) => {
    const previousTotals = totals;
    totals = new Float64Array(candidateCount);
    for (let candidate = 0; candidate < candidateCount; candidate++) {
      const first = candidate < MAX_JUMP ? 0 : candidate - MAX_JUMP;
      const last =
        candidate + MAX_JUMP < candidateCount ? candidate + MAX_JUMP : candidateCount - 1;
      let bestTotal = previousTotals[candidate];
      let bestPredecessor = candidate;
      for (let predecessor = first; predecessor <= last; predecessor++) {
        const jump = candidate - predecessor;
        const total = previousTotals[predecessor] - jumpPenalty * jump * jump;
        if (total > bestTotal) {
          bestTotal = total;
          bestPredecessor = predecessor;
        }
      }
      totals[candidate] = bestTotal + row[candidate];
      predecessors[rowIndex * candidateCount + candidate] = bestPredecessor;
    }
  });

  const path = new Array<number>(rows.length);
  let candidate = totals.indexOf(Math.max(...totals));
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    path[rowIndex] = candidate;
    candidate = predecessors[rowIndex * candidateCount + candidate];
  }
  return path.slice(overlap, overlap + scores.length);
}
