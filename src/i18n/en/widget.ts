export const widget = {
  title: 'Widget',
  chooseBoard: 'Choose a board',
  preview: 'Widget preview: {{content}}',
  boardToShow: 'Board to show',
  noBoards: 'Make a board first, then choose it here.',
  goToBoards: 'Go to Boards',
  boardDeleted: 'That board was deleted. Choose another.',
  instructions: 'Add it to your Home Screen',
  steps: {
    ios: {
      hold: 'Touch and hold an empty area',
      open: 'Tap Edit, then Add Widget',
      add: 'Choose Sticker Board',
    },
    android: {
      hold: 'Touch and hold an empty area',
      open: 'Tap Widgets',
      add: 'Find Sticker Board and drag it into place',
    },
  },
};
