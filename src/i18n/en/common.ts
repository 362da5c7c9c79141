export const common = {
  appName: 'Sticker Board',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  dismiss: 'Dismiss',
  done: 'Done',
  ok: 'OK',
  delete: 'Delete',
  undo: 'Undo',
  redo: 'Redo',
  retry: 'Retry',
  tryAgain: 'Try again',
  loading: 'Loading',
  openSettings: 'Open Settings',
  notEnoughStorage: 'Not enough storage',
  proOption: '{{option}}, Pro',
  textTooLong: 'Use {{maxCharacterCount}} characters or fewer.',
  stickerCount_one: '{{count}} sticker',
  stickerCount_other: '{{count}} stickers',
  untitledSticker: 'Untitled sticker',
  tabs: {
    Boards: 'Boards',
    Library: 'Library',
    Exchange: 'Exchange',
    Settings: 'Settings',
    capture: 'Capture a sticker',
  },
  failure: {
    newerSchema: {
      title: 'Update Sticker Board',
      message: 'Your collection was saved by a newer version. Update the app to open it.',
    },
    unreadable: {
      title: 'Your collection can’t be opened',
      message:
        'Nothing has been deleted. Free up some space or restart your phone, then try again.',
    },
    missingDatabase: {
      title: 'Your collection’s details are missing',
      message:
        'Your pictures are still on this phone. If the phone is being restored, let that finish, then try again.',
      rebuild: 'Recover my stickers',
      rebuildNote: 'Their details and your boards come back only from a backup.',
    },
    crash: {
      title: 'Something came unstuck',
      message: 'Your saved stickers and boards are safe.',
    },
  },
};
