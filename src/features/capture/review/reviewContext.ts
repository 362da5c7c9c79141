import { createContext, use, type Dispatch } from 'react';

import type { ReviewAction, ReviewState } from './reviewState';

/** What the views of one photo's review share. Each way of leaving asks first if it loses work. */
interface Review {
  state: ReviewState;
  dispatch: Dispatch<ReviewAction>;
  /** Null if the review has only one photo. */
  batchPosition: { number: number; total: number } | null;
  /** The cutouts of this photo that were saved before the free limit stopped the rest. */
  savedCount: number;
  isSaving: boolean;
  saveCutouts: () => void;
  skipPhoto: () => void;
  retakePhoto: () => void;
  returnToCamera: () => void;
  closeCapture: () => void;
}

export const ReviewContext = createContext<Review | null>(null);

export function useReview(): Review {
  const review = use(ReviewContext);
  if (review === null) throw new Error('useReview requires a ReviewContext provider');
  return review;
}
