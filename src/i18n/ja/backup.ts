import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'バックアップと復元',
  backUp: 'バックアップ',
  restore: '復元',
  boardCount_one: 'ボード{{count}}枚',
  boardCount_other: 'ボード{{count}}枚',
  copySuffix: '（復元）',
  cancelled: 'キャンセルしました。変更はありません。',
  overview: {
    title: 'まるごと保存',
    message: 'ステッカーとボードを1つのファイルに。機種変更にも使えます。',
    emptyTitle: 'コレクションを移す',
    emptyMessage: '前の端末でバックアップし、そのファイルをこの端末で復元してください。',
    lastBackup: '前回の作成',
    never: 'まだありません',
    restoreTitle: '復元しても何も消えません',
    restoreNote: '足りないものを追加し、編集は新しい方を残します。',
  },
  progress: {
    backup: 'バックアップ中',
    restore: '復元中',
    message: '終わるまでアプリを開いたままにしてください。',
    percent: '{{percent}}%',
  },
  saved: {
    title: 'バックアップを\n保存しました',
    message: 'クラウドやパソコンなど、この端末以外に保管してください。',
    fileSize: 'ファイルサイズ',
  },
  notSaved: {
    title: 'バックアップは未保存です',
    message: '共有シートが開いたら、ファイルの保存先を選んでください。',
  },
  restored: {
    title: '復元しました',
    message: 'この端末にあったものは、すべて残っています。',
    unchangedTitle: 'すでに最新です',
    unchangedMessage: 'このバックアップの内容は、すべてこの端末にあります。',
    addedStickerCount: '追加したステッカー',
    updatedStickerCount: '更新したステッカー',
    addedBoardCount: '追加したボード',
    copiedBoardCount: 'コピーとして追加したボード',
  },
  failure: {
    chooseAnother: '選び直す',
    unchanged: 'コレクションに変更はありません。',
    unreadableArchive: {
      title: 'ファイルを開けません',
      message:
        '途中で切れているか、ZIP形式のバックアップではありません。もう一度ダウンロードしてください。',
    },
    notBackup: {
      title: '別の種類のファイルです',
      message: '名前が「sticker-board-backup」で始まるファイルを選んでください。',
    },
    newerVersion: {
      title: 'アプリの更新が必要です',
      message: '新しいバージョンで作られたバックアップです。更新してから復元してください。',
    },
    damaged: {
      title: 'ファイルが壊れています',
      message: '内容が欠けているか変更されています。別のコピーをお試しください。',
    },
    missingImage: {
      title: '画像が見つかりません',
      message: '以前のバックアップを復元するか、画像のないステッカーやボードを削除してください。',
    },
    notEnoughStorage: {
      title: '空き容量が足りません',
      message: 'コレクションの約2倍の空き容量が必要です。空きを増やしてからお試しください。',
    },
  },
};
