export type WidgetContent =
  | {
      kind: 'board';
      /** Opens on tap as `stickerboard://board/<boardId>`. */
      boardId: string;
      title: string;
      /** An image of at most about 800 px, which the widget copies into its own container. */
      snapshotUri: string;
    }
  | {
      /** Opens on tap as `stickerboard://widget`. */
      kind: 'unset';
      /** The translated prompt to choose a board. */
      message: string;
    };

export interface Widget {
  updateWidget(content: WidgetContent): Promise<void>;
}
