import { keepAlphanumerics } from '../../../utils/plainMatching';

/** Returns the element of a page's text layer in which `text` starts, if the page has that text. */
export function findTextElement(pageElement, text) {
  const elements = [...pageElement.querySelectorAll('.textLayer [role="presentation"]')];
  const parts = elements.map((element) => keepAlphanumerics(element.textContent));
  const textIndex = parts.join('').indexOf(keepAlphanumerics(text));
  if (textIndex < 0) return undefined;
  let length = 0;
  return elements.find((_, index) => {
    length += parts[index].length;
    return length > textIndex;
  });
}
