const removeSpaces = (text) => text.replace(/\s/g, '');

/** Returns the element of a page's text layer in which `text` starts, if the page has that text. */
export function findTextElement(pageElement, text) {
  const elements = [...pageElement.querySelectorAll('.textLayer [role="presentation"]')];
  const parts = elements.map((element) => removeSpaces(element.textContent));
  const textIndex = parts.join('').indexOf(removeSpaces(text));
  if (textIndex < 0) return undefined;
  let length = 0;
  return elements.find((_, index) => {
    length += parts[index].length;
    return length > textIndex;
  });
}
