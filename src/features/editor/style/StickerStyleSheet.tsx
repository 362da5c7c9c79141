import { useTranslation } from 'react-i18next';

import type { Sticker } from '../../../domain/sticker';
import type { StickerStyle } from '../../../domain/stickerStyle';
import { FilterPicker } from './FilterPicker';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { OutlineColorPicker } from './OutlineColorPicker';
import { setOutlineColor, setOutlineWidth } from './outlineEdits';
import { OutlineWidthPicker } from './OutlineWidthPicker';

interface StickerStyleSheetProps extends OptionSheetProps {
  sticker: Sticker;
  stickerStyle: StickerStyle;
  /** Shows `style` without making an undo step. */
  onPreview: (style: StickerStyle) => void;
  onChange: (style: StickerStyle) => void;
}

export function StickerStyleSheet(props: StickerStyleSheetProps) {
  const { sticker, stickerStyle, onPreview, onChange, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <OptionSheet {...sheetProps} title={t('editor.style')}>
      <FilterPicker
        sticker={sticker}
        value={stickerStyle.filter}
        onChange={(filter) => onChange({ ...stickerStyle, filter })}
      />
      <OutlineColorPicker
        value={stickerStyle.outlineColor}
        onChange={(color) => onChange(setOutlineColor(stickerStyle, color))}
      />
      <OutlineWidthPicker
        value={stickerStyle.outlineWidth}
        onPreview={(width) => onPreview(setOutlineWidth(stickerStyle, width))}
        onChange={(width) => onChange(setOutlineWidth(stickerStyle, width))}
      />
    </OptionSheet>
  );
}
