import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Sticker } from '../../../domain/sticker';
import { BackgroundSheet } from '../background/BackgroundSheet';
import { selectSelectedPlacement, type EditorStore } from '../state/editorStore';
import { StickerStyleSheet } from '../style/StickerStyleSheet';
import { AddStickerSheet } from './AddStickerSheet';
import type { Sheets } from './useSheets';

interface EditorSheetsProps {
  store: EditorStore;
  stickers: Sticker[];
  sheets: Sheets;
}

export function EditorSheets({ store, stickers, sheets }: EditorSheetsProps) {
  const { t } = useTranslation();
  const { current, closeSheet, setSheetHeight } = sheets;
  const background = useStore(store, (state) => state.history.present.background);
  const placement = useStore(store, selectSelectedPlacement);
  const editor = store.getState();
  return (
    <>
      {current !== null && (
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AddStickerSheet
        isOpen={current?.name === 'add'}
        store={store}
        stickers={stickers}
        height={sheets.defaultHeight}
        onClose={closeSheet}
      />
      <BackgroundSheet
        isOpen={current?.name === 'background'}
        background={background}
        onChange={editor.setBackground}
        onClose={closeSheet}
        onHeightChange={(height) => setSheetHeight('background', height)}
      />
      {placement !== null && (
        <StickerStyleSheet
          isOpen={current?.name === 'style'}
          sticker={editor.stickers[placement.stickerId]}
          stickerStyle={pick(placement, ['filter', 'outlineColor', 'outlineWidth'])}
          onPreview={(style) => editor.previewStyle(placement.id, style)}
          onChange={(style) => editor.stylePlacement(placement.id, style)}
          onClose={closeSheet}
          onHeightChange={(height) => setSheetHeight('style', height)}
        />
      )}
    </>
  );
}
