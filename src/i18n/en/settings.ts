export const settings = {
  pro: {
    usage:
      '{{stickerCount}} of {{stickerLimit}} stickers · {{boardCount}} of {{boardLimit}} boards',
    seePro: 'See Pro',
    title: 'Sticker Board Pro',
    status: 'Active · No limits, logo or ads',
    graceStatus: 'Go online soon to keep Pro',
    seeBenefits: 'See benefits',
  },
  general: 'General',
  noWidgetBoard: 'Not set',
  backup: 'Back up and restore',
  lastBackup: 'Last backup {{date}}',
  noBackup: 'No backup yet',
  storageUsed: 'Storage used',
  analytics: 'Share anonymous usage data',
  analyticsNote: 'Never your stickers or boards',
  adPrivacy: 'Ad privacy options',
  version: 'Version {{version}}',
  subscription: 'Subscription',
  language: {
    title: 'Language',
    system: 'Same as phone',
  },
  about: {
    title: 'About',
    privacy: 'Your privacy',
    facts: {
      local: {
        title: 'Your collection stays with you',
        detail:
          'There is no account. Stickers are cut out on this phone, and the app uploads no sticker, board, photo or memo.',
      },
      analytics: {
        title: 'Usage data is anonymous',
        detail:
          'It records which features are used and how often, types of crash, your language, and app and system versions. Switch it off in Settings and none of it is sent.',
      },
      ads: {
        title: 'Ads and purchases',
        detail:
          'The free version shows one non-personalised Google ad in the Library. Your app store handles payments.',
      },
      iosBackup: {
        title: 'Moving to a new phone',
        detail:
          'Your collection is part of your own iPhone backup, in iCloud or on a computer, so a new phone doesn’t start empty.',
      },
      androidBackup: {
        title: 'Moving to a new phone',
        detail:
          'Your collection isn’t in Android’s cloud backup, which stops at 25 MB. Use phone-to-phone transfer, or Back up and restore in Settings.',
      },
    },
    legal: 'Legal',
    pages: { terms: 'Terms of use', privacy: 'Privacy policy' },
    pageUnavailable: 'The page couldn’t be opened',
  },
  licences: {
    title: 'Licences',
    introduction: 'Sticker Board is made with the work of these projects. Thank you.',
    credits: 'Artwork, fonts and engines',
    packages: 'Software libraries',
  },
};
