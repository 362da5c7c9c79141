import type { boardExport as english } from '../en/boardExport';

export const boardExport: typeof english = {
  title: '書き出し',
  rendering: '画像を作成しています…',
  preview: '{{title}}の画像',
  format: '{{widthPx}} × {{heightPx}} px · PNG',
  removeLogo: 'ロゴなしで書き出す',
  includedWithPro: 'Proで使えます',
  save: '写真に保存',
  saved: '写真に保存しました',
  share: '共有',
  shareFailed: '共有シートを開けませんでした',
  failed: '画像を作成できませんでした',
  boardIsSafe: 'ボードはそのまま保存されています。',
  denied: {
    title: '写真に保存できません',
    message: '写真の追加を許可するか、共有をお使いください。',
  },
};
