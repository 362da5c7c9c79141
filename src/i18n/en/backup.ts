export const backup = {
  title: 'Back up and restore',
  backUp: 'Back up',
  restore: 'Restore',
  boardCount_one: '{{count}} board',
  boardCount_other: '{{count}} boards',
  copySuffix: ' (restored)',
  cancelled: 'Cancelled. Nothing has changed.',
  overview: {
    title: 'Keep it all safe',
    message: 'Pack every sticker and board into one file, to keep or to move to a new phone.',
    emptyTitle: 'Bring your collection',
    emptyMessage: 'Back up on your old phone, send the file here, then restore it.',
    lastBackup: 'Last backup',
    never: 'Never',
    restoreTitle: 'Restoring deletes nothing',
    restoreNote: 'It adds what is missing and keeps newer edits.',
  },
  progress: {
    backup: 'Packing your collection',
    restore: 'Restoring your collection',
    message: 'Keep Sticker Board open until it finishes.',
    percent: '{{percent}}%',
  },
  saved: {
    title: 'Backup saved',
    message: 'Keep the file somewhere other than this phone, such as a cloud drive or a computer.',
    fileSize: 'File size',
  },
  notSaved: {
    title: 'Backup not saved',
    message: 'When the share sheet opens, choose where to keep the file.',
  },
  restored: {
    title: 'Collection restored',
    message: 'Everything that was already on this phone is still here.',
    unchangedTitle: 'Already up to date',
    unchangedMessage: 'Everything in this backup is already on this phone.',
    addedStickerCount: 'Stickers added',
    updatedStickerCount: 'Stickers updated',
    addedBoardCount: 'Boards added',
    copiedBoardCount: 'Newer boards added as copies',
  },
  failure: {
    chooseAnother: 'Choose another file',
    unchanged: 'Your collection hasn’t changed.',
    unreadableArchive: {
      title: 'This file is incomplete or isn’t a backup',
      message: 'Backups end in .zip. If this is one, download or send it again.',
    },
    notBackup: {
      title: 'This isn’t a Sticker Board backup',
      message: 'Look for a file whose name starts with “sticker-board-backup”.',
    },
    newerVersion: {
      title: 'This backup is from a newer version',
      message: 'Update Sticker Board, then restore it again.',
    },
    damaged: {
      title: 'This backup is damaged',
      message: 'Part of it is missing or was altered. Try another copy of the file.',
    },
    missingImage: {
      title: 'A picture is missing',
      message:
        'Restore an earlier backup, or delete the sticker or board whose picture is blank. Then back up again.',
    },
    notEnoughStorage: {
      title: 'Not enough storage',
      message:
        'This needs free space of about twice the collection’s size. Free some up and try again.',
    },
  },
};
