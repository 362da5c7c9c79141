import { formatAppLink } from '../../domain/appLink';

/** Must equal the widget's `name` in app.config.ts. */
export const BOARD_WIDGET_NAME = 'BoardWidget';

/** iOS stores these in a property list, which cannot contain null. */
export interface BoardWidgetProps {
  kind: 'board' | 'unset';
  /** Opens on tap. */
  url: string;
  /** The board's title for screen readers, or the visible prompt. */
  label: string;
  /** The board's snapshot, or the logo above the prompt. */
  imageUri?: string;
}

/** Shown until the first launch, when no translation or image file exists yet. */
export const INITIAL_PROPS: BoardWidgetProps = {
  kind: 'unset',
  url: formatAppLink({ kind: 'widget' }),
  label: 'Sticker Board',
};
