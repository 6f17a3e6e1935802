/** The distance in pixels from the top of a textarea's content to the line of `offset`. */
export function measureCaretOffset(textarea: HTMLTextAreaElement, offset: number): number {
  const { font, padding, lineHeight } = getComputedStyle(textarea);
  const mirror = document.createElement('div');
  Object.assign(mirror.style, {
    position: 'fixed',
    visibility: 'hidden',
    boxSizing: 'border-box',
    width: `${textarea.clientWidth}px`,
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
    font,
    lineHeight,
    padding,
  });
  const caret = document.createElement('span');
  caret.textContent = textarea.value.slice(offset, offset + 20) || ' ';
  mirror.append(textarea.value.slice(0, offset), caret);
  document.body.append(mirror);
  const caretOffset = caret.offsetTop;
  mirror.remove();
  return caretOffset;
}
