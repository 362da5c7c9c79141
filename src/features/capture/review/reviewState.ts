import { partition } from 'es-toolkit';

import { clipToPixels, getRectArea } from '../../../cutout/rect';
import type { BrushStroke, Subject } from '../../../cutout/subject';
import {
  createHistory,
  pushState,
  redoStep,
  undoStep,
  type History,
} from '../../../domain/history';

/** Bounds that share more of the smaller one's area than this show the same sticker. */
const MIN_SAME_STICKER_OVERLAP = 0.5;

/** A cutout that has not been saved yet. */
export interface DraftCutout {
  id: number;
  subject: Subject;
  isIncluded: boolean;
  strokes: History<BrushStroke[]>;
}

export type SegmentationFailure = 'noSubject' | 'timeout' | 'failed';

/** A view that opens above the review and returns to it. */
type ReviewTool = { name: 'touchUp'; cutoutId: number } | { name: 'selectArea' | 'crop' };

/** The review of one photo. */
export interface ReviewState {
  phase: 'segmenting' | 'revealing' | 'reviewing' | SegmentationFailure;
  cutouts: DraftCutout[];
  tool: ReviewTool | null;
}

export type ReviewAction =
  | { type: 'restartSegmentation' }
  | { type: 'failSegmentation'; failure: SegmentationFailure }
  | { type: 'revealSubjects'; subjects: Subject[] }
  | { type: 'finishReveal' }
  | { type: 'setTool'; tool: ReviewTool | null }
  | { type: 'addSubject'; subject: Subject; opensBrush: boolean }
  | { type: 'removeCutouts'; cutoutIds: number[] }
  | { type: 'addStroke'; cutoutId: number; stroke: BrushStroke }
  | { type: 'toggleCutout' | 'undoStroke' | 'redoStroke'; cutoutId: number };

export const INITIAL_REVIEW_STATE: ReviewState = { phase: 'segmenting', cutouts: [], tool: null };

function createDraftCutout(subject: Subject, id: number): DraftCutout {
  return { id, subject, isIncluded: subject.isConfident, strokes: createHistory([]) };
}

function isSameSticker(first: Subject, second: Subject): boolean {
  const sharedArea = getRectArea(clipToPixels(first.bounds, second.bounds));
  const smallerArea = Math.min(getRectArea(first.bounds), getRectArea(second.bounds));
  return sharedArea > MIN_SAME_STICKER_OVERLAP * smallerArea;
}

/** `subject` replaces the cutouts of the same sticker, and takes over their brush strokes. */
function addSubject({ cutouts }: ReviewState, subject: Subject, opensBrush: boolean): ReviewState {
  const [replaced, kept] = partition(cutouts, (cutout) => isSameSticker(cutout.subject, subject));
  const cutout = createDraftCutout(subject, Math.max(-1, ...cutouts.map(({ id }) => id)) + 1);
  const strokes = pushState(
    cutout.strokes,
    replaced.flatMap(({ strokes }) => strokes.present),
  );
  return {
    phase: 'reviewing',
    cutouts: [...kept, { ...cutout, strokes }],
    // A single cutout is always shown with the brush.
    tool: opensBrush && kept.length > 0 ? { name: 'touchUp', cutoutId: cutout.id } : null,
  };
}

function removeCutouts(state: ReviewState, cutoutIds: number[]): ReviewState {
  const cutouts = state.cutouts.filter(({ id }) => !cutoutIds.includes(id));
  // A single cutout is shown without a checkbox, so it cannot be left out.
  return {
    ...state,
    cutouts: cutouts.length === 1 ? [{ ...cutouts[0], isIncluded: true }] : cutouts,
  };
}

function updateCutout(
  state: ReviewState,
  cutoutId: number,
  getChanges: (cutout: DraftCutout) => Partial<DraftCutout>,
): ReviewState {
  const cutouts = state.cutouts.map((cutout) =>
    cutout.id === cutoutId ? { ...cutout, ...getChanges(cutout) } : cutout,
  );
  return { ...state, cutouts };
}

export function reduceReview(state: ReviewState, action: ReviewAction): ReviewState {
  switch (action.type) {
    case 'restartSegmentation':
      return INITIAL_REVIEW_STATE;
    case 'failSegmentation':
      return { ...state, phase: action.failure };
    case 'revealSubjects':
      return { ...state, phase: 'revealing', cutouts: action.subjects.map(createDraftCutout) };
    case 'finishReveal':
      return { ...state, phase: 'reviewing' };
    case 'setTool':
      return { ...state, tool: action.tool };
    case 'addSubject':
      return addSubject(state, action.subject, action.opensBrush);
    case 'removeCutouts':
      return removeCutouts(state, action.cutoutIds);
    case 'toggleCutout':
      return updateCutout(state, action.cutoutId, ({ isIncluded }) => ({
        isIncluded: !isIncluded,
      }));
    case 'addStroke':
      return updateCutout(state, action.cutoutId, ({ strokes }) => ({
        strokes: pushState(strokes, [...strokes.present, action.stroke]),
      }));
    case 'undoStroke':
      return updateCutout(state, action.cutoutId, ({ strokes }) => ({
        strokes: undoStep(strokes),
      }));
    case 'redoStroke':
      return updateCutout(state, action.cutoutId, ({ strokes }) => ({
        strokes: redoStep(strokes),
      }));
  }
}

export function getIncludedCutouts(cutouts: DraftCutout[]): DraftCutout[] {
  return cutouts.filter(({ isIncluded }) => isIncluded);
}

/** Returns true if discarding `cutouts` needs confirmation: several of them, or brush edits. */
export function hasUnsavedWork(cutouts: DraftCutout[]): boolean {
  return (
    getIncludedCutouts(cutouts).length > 1 ||
    cutouts.some(({ strokes }) => strokes.present.length > 0)
  );
}
