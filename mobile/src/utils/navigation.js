/** Closes a screen after a request, unless the user has left it meanwhile. */
export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}

/** Runs `callback` now if the screen is focused, otherwise when it regains focus. */
export function runWhenFocused(navigation, callback) {
  if (navigation.isFocused()) {
    callback();
    return;
  }
  const removeListener = navigation.addListener('focus', () => {
    removeListener();
    callback();
  });
}
