import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: '好きなだけ集めよう',
  twoLineTitle: 'ステッカーを、\n好きなだけ。',
  reasons: {
    stickerLimit: '無料プランはステッカー{{stickerLimit}}枚まで',
    boardLimit: '無料プランはボード{{boardLimit}}枚まで',
    outlineColor: 'このふちどりの色はPro限定です',
    outlineWidth: '太さの調整はPro限定です',
    pattern: 'このパターンはPro限定です',
    photoBackground: '写真の背景はPro限定です',
    exportLogo: 'Proならロゴなしで書き出せます',
    upgrade: 'Sticker Board Pro',
  },
  alreadyPro: 'Proをご利用中です',
  benefits: {
    unlimited: {
      title: 'ステッカーもボードも無制限',
      detail: '無料プランは{{stickerLimit}}枚、ボード{{boardLimit}}枚まで',
    },
    styles: {
      title: 'すべてのふちどりとパターン',
      detail: '{{colorCount}}色、太さ自由、パターン{{patternCount}}種類',
    },
    photos: { title: '好きな写真を背景に', detail: 'パソコンの天板や旅先の景色に貼れる' },
    noLogo: { title: 'ロゴなし、広告なし', detail: 'ボードだけをきれいに書き出し' },
  },
  loadingPrice: '価格を読み込み中',
  monthlyPrice: '月額 {{displayPrice}}',
  renewal: '毎月自動更新。いつでも解約できます。',
  subscribe: 'Proに登録する',
  restore: '購入を復元',
  restoring: '復元中…',
  manage: 'サブスクリプションを管理',
  legal: { terms: '利用規約', privacy: 'プライバシー' },
  activated: 'Proが有効になりました',
  cancelled: 'キャンセルしました。料金はかかりません。',
  pending: '承認待ちです。お支払いが完了するとProが有効になります。',
  refused: '購入を完了できませんでした。',
  nothingToRestore: '復元できる購入がありません',
  unavailable: 'ストアに接続できません。オンラインでもう一度お試しください',
  notSaved: '空き容量が足りません。購入は完了しています。容量を空けてから復元してください。',
};
