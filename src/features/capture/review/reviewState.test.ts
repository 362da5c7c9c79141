import { createCropSubject, type BrushStroke } from '../../../cutout/subject';
import {
  hasUnsavedWork,
  INITIAL_REVIEW_STATE,
  reduceReview,
  type ReviewAction,
} from './reviewState';

const STROKE: BrushStroke = { mode: 'erase', radiusPx: 5, points: [{ x: 50, y: 50 }] };

function buildSubject(x: number, isConfident = true) {
  return { ...createCropSubject('rectangle', { x, y: 0, width: 100, height: 100 }), isConfident };
}

function reviewSubjects(subjects: ReturnType<typeof buildSubject>[], ...actions: ReviewAction[]) {
  return actions.reduce(
    reduceReview,
    reduceReview(INITIAL_REVIEW_STATE, { type: 'revealSubjects', subjects }),
  );
}

test('a subject that is not confident starts left out', () => {
  const { cutouts } = reviewSubjects([buildSubject(0), buildSubject(200, false)]);

  expect(cutouts.map(({ isIncluded }) => isIncluded)).toEqual([true, false]);
});

test('a left-out cutout is included once it is the only one', () => {
  const { cutouts } = reviewSubjects([buildSubject(0), buildSubject(200, false)], {
    type: 'removeCutouts',
    cutoutIds: [0],
  });

  expect(cutouts).toMatchObject([{ id: 1, isIncluded: true }]);
});

test('a new subject replaces only the cutout that it overlaps', () => {
  const { cutouts } = reviewSubjects([buildSubject(0), buildSubject(200)], {
    type: 'addSubject',
    subject: buildSubject(10),
    opensBrush: false,
  });

  expect(cutouts.map(({ subject }) => subject.bounds.x)).toEqual([200, 10]);
});

test('a new subject keeps the strokes of the cutout that it replaces', () => {
  const { cutouts } = reviewSubjects(
    [buildSubject(0)],
    { type: 'addStroke', cutoutId: 0, stroke: STROKE },
    { type: 'addSubject', subject: buildSubject(10), opensBrush: false },
  );

  expect(cutouts[0].strokes.present).toEqual([STROKE]);
});

test('a manual crop beside another cutout opens its brush', () => {
  const { tool } = reviewSubjects([buildSubject(0)], {
    type: 'addSubject',
    subject: buildSubject(200),
    opensBrush: true,
  });

  expect(tool).toEqual({ name: 'touchUp', cutoutId: 1 });
});

test('each cutout has its own undo history', () => {
  const { cutouts } = reviewSubjects(
    [buildSubject(0), buildSubject(200)],
    { type: 'addStroke', cutoutId: 0, stroke: STROKE },
    { type: 'addStroke', cutoutId: 1, stroke: STROKE },
    { type: 'undoStroke', cutoutId: 0 },
  );

  expect(cutouts.map(({ strokes }) => strokes.present)).toEqual([[], [STROKE]]);
});

test('redo applies an undone stroke again', () => {
  const { cutouts } = reviewSubjects(
    [buildSubject(0)],
    { type: 'addStroke', cutoutId: 0, stroke: STROKE },
    { type: 'undoStroke', cutoutId: 0 },
    { type: 'redoStroke', cutoutId: 0 },
  );

  expect(cutouts[0].strokes.present).toEqual([STROKE]);
});

test('an undone stroke is not unsaved work', () => {
  const { cutouts } = reviewSubjects(
    [buildSubject(0)],
    { type: 'addStroke', cutoutId: 0, stroke: STROKE },
    { type: 'undoStroke', cutoutId: 0 },
  );

  expect(hasUnsavedWork(cutouts)).toBe(false);
});
