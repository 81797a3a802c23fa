/**
 * Returns a single-line, ASCII-only Swift string literal whose value is `text`.
 *
 * @param {string} text
 */
function formatSwiftString(text) {
  const escapedText = text
    .replace(/["\\]/g, '\\$&')
    .replace(/[^ -~]/gu, (character) => `\\u{${character.codePointAt(0).toString(16)}}`);
  return `"${escapedText}"`;
}

module.exports = { formatSwiftString };
