import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  pro: {
    usage: 'ステッカー {{stickerCount}}/{{stickerLimit}}・ボード {{boardCount}}/{{boardLimit}}',
    seePro: 'Proを見る',
    title: 'Sticker Board Pro',
    status: '利用中・上限も広告もなし',
    graceStatus: 'Proの継続にはネット接続が必要です',
    seeBenefits: '特典を見る',
  },
  general: '一般',
  noWidgetBoard: '未設定',
  backup: 'バックアップと復元',
  lastBackup: '前回：{{date}}',
  noBackup: 'バックアップはまだありません',
  storageUsed: '使用容量',
  analytics: '匿名の利用状況を共有',
  analyticsNote: 'コレクションは送りません',
  adPrivacy: '広告のプライバシー設定',
  version: 'バージョン {{version}}',
  subscription: 'サブスクリプション',
  language: {
    title: '言語',
    system: '端末の設定に合わせる',
  },
  about: {
    title: 'アプリ情報',
    privacy: 'プライバシー',
    facts: {
      local: {
        title: 'コレクションは端末の中だけ',
        detail:
          'アカウントは不要です。切り抜きは端末内で行い、ステッカー、ボード、写真、メモをアップロードすることはありません。',
      },
      analytics: {
        title: '利用状況は匿名です',
        detail:
          '送るのは、使った機能とその回数、クラッシュの種類、言語、アプリとOSのバージョンです。設定でオフにすると一切送りません。',
      },
      ads: {
        title: '広告と購入',
        detail:
          '無料プランでは、パーソナライズされていないGoogleの広告をライブラリに1つ表示します。お支払いはストアが処理します。',
      },
      iosBackup: {
        title: '機種変更のとき',
        detail:
          'コレクションは、iCloudやパソコンにあるご自身のiPhoneのバックアップに含まれるため、新しい端末に引き継げます。',
      },
      androidBackup: {
        title: '機種変更のとき',
        detail:
          'Androidのクラウドバックアップ（上限25 MB）には含まれません。端末間のデータ移行か、設定の「バックアップと復元」をご利用ください。',
      },
    },
    legal: '法的情報',
    pages: { terms: '利用規約', privacy: 'プライバシーポリシー' },
    pageUnavailable: 'ページを開けませんでした',
  },
  licences: {
    title: 'ライセンス',
    introduction: 'Sticker Boardは、次のプロジェクトの成果を利用しています。',
    credits: 'イラスト、フォント、エンジン',
    packages: 'ソフトウェアライブラリ',
  },
};
