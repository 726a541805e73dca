/** Gives the keys to the document's scroller, unless the user is in a field or a dialog. */
export function focusUnlessTyping(scroller) {
  const isOccupied = document.activeElement.closest(
    'input, textarea, [role="toolbar"], [aria-modal]',
  );
  if (!isOccupied) scroller.focus({ preventScroll: true });
}
