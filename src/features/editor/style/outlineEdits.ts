import { FREE_OUTLINE_WIDTHS } from '../../../domain/freeTier';
import { OUTLINE_COLORS, type OutlineColor, type StickerStyle } from '../../../domain/stickerStyle';

/** An outline needs a colour and a width, so choosing one supplies a free default for the other. */
export function setOutlineColor(
  style: StickerStyle,
  outlineColor: OutlineColor | null,
): StickerStyle {
  const outlineWidth = outlineColor === null ? 0 : style.outlineWidth || FREE_OUTLINE_WIDTHS[0];
  return { filter: style.filter, outlineColor, outlineWidth };
}

export function setOutlineWidth(style: StickerStyle, outlineWidth: number): StickerStyle {
  const outlineColor = style.outlineColor ?? (outlineWidth > 0 ? OUTLINE_COLORS.white : null);
  return { filter: style.filter, outlineColor, outlineWidth };
}
