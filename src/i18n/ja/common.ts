import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Sticker Board',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  dismiss: 'シートを閉じる',
  done: '完了',
  ok: 'OK',
  delete: '削除',
  undo: '元に戻す',
  redo: 'やり直す',
  retry: '再試行',
  tryAgain: 'もう一度試す',
  loading: '読み込み中',
  openSettings: '設定を開く',
  notEnoughStorage: '空き容量が足りません',
  proOption: '{{option}}、Pro',
  textTooLong: '{{maxCharacterCount}}文字以内で入力してください。',
  stickerCount_one: 'ステッカー{{count}}枚',
  stickerCount_other: 'ステッカー{{count}}枚',
  untitledSticker: '名前のないステッカー',
  tabs: {
    Boards: 'ボード',
    Library: 'ライブラリ',
    Exchange: '交換',
    Settings: '設定',
    capture: 'ステッカーを撮影',
  },
  failure: {
    newerSchema: {
      title: 'アプリの更新が必要です',
      message: 'このコレクションは新しいバージョンで保存されています。アプリを更新してください。',
    },
    unreadable: {
      title: 'コレクションを\n開けません',
      message:
        '何も削除されていません。空き容量を増やすか端末を再起動して、もう一度お試しください。',
    },
    missingDatabase: {
      title: 'コレクションの情報が\n見つかりません',
      message:
        '画像は端末に残っています。端末の復元中であれば、完了してからもう一度お試しください。',
      rebuild: 'ステッカーを復旧',
      rebuildNote: '名前などの情報とボードは、バックアップからのみ復元できます。',
    },
    crash: {
      title: '問題が発生しました',
      message: '保存済みのステッカーとボードは無事です。',
    },
  },
};
