export const troubleTexts = {
  crashed: 'This screen stopped working',
  crashedHint: 'What you had saved is still there. Go back, or make a backup first.',
  cannotStart: 'The trenches cannot be opened',
  tryAgain: 'Try again',
  noSuchPage: 'There is nothing at this address.',
};
