import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  title: 'ウィジェット',
  chooseBoard: 'ボードを選ぶ',
  preview: 'ウィジェットのプレビュー：{{content}}',
  boardToShow: '表示するボード',
  noBoards: 'ボードを作ると、ここで選べるようになります。',
  goToBoards: 'ボード一覧へ',
  boardDeleted: 'そのボードは削除されています',
  instructions: 'ホーム画面に追加するには',
  steps: {
    ios: {
      hold: '何もない場所を長押し',
      open: '「編集」から「ウィジェットを追加」をタップ',
      add: '「Sticker Board」を選択',
    },
    android: {
      hold: '何もない場所を長押し',
      open: '「ウィジェット」をタップ',
      add: '「Sticker Board」を好きな場所へドラッグ',
    },
  },
};
