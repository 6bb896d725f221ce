/** Closes a screen after a request, unless the user has left it meanwhile. */
export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}
