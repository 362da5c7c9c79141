import type { boards as english } from '../en/boards';

export const boards: typeof english = {
  new: '新規',
  newBoard: '新しいボード',
  createBoard: 'ボードを作成',
  defaultTitle: 'ボード{{number}}',
  titleField: 'ボードの名前',
  titlePlaceholder: 'ボードの名前を入力',
  aspects: { page: 'ページ', square: 'スクエア', story: 'ストーリー' },
  today: '今日',
  yesterday: '昨日',
  copySuffix: 'のコピー',
  renameBoard: '名前を変更',
  saveTitle: '保存',
  empty: {
    title: 'ボードはまだありません',
    message: 'ページを選んで、お気に入りのステッカーを貼りましょう。',
    action: 'ボードを作成',
  },
  menu: { label: '{{title}}のメニュー', rename: '名前を変更', duplicate: '複製', delete: '削除' },
  deletion: {
    title: 'ボードを削除しますか？',
    message: '「{{title}}」を削除すると元に戻せません。ステッカーはライブラリに残ります。',
    confirm: 'ボードを削除',
    cancel: '残す',
  },
};
