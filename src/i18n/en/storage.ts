/** Why the browser's storage cannot be opened. */
export const storageTexts = {
  otherTab:
    'Trench Recording is already open in another tab or window. Use that one, or close it and reload this page.',
  noStorage:
    'This browser gives the app nowhere to keep your trenches. Open it over HTTPS in an up-to-date browser, outside a private window.',
};
