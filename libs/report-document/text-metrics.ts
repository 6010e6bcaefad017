// Android prints without JavaScript, so pages are filled before any text is laid out. These
// estimates are upper bounds for the report fonts: a page can end early, but does not overflow.

/** Widths in em. The first pattern that matches a character applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'ijl]/, 0.3],
  [/[frtI!|()/·]/, 0.42],
  [/[mw]/, 0.92],
  [/[MW@%Ææ]/, 1.02],
  [/[a-zß-ÿ-]/, 0.6],
  [/[\d$€£¥]/, 0.66],
  [/[!-\u052f]/, 0.8],
  [/[\u2e80-\uffef]/, 1.05],
];
const OTHER_CHARACTER_WIDTH = 1.3;

const widthsByCharacter = new Map<string, number>();

function getCharacterWidth(character: string): number {
  let width = widthsByCharacter.get(character);
  if (width === undefined) {
    // A character outside the basic plane, such as an emoji, is two UTF-16 units long.
    const match = character.length === 1 && CHARACTER_WIDTHS.find(([set]) => set.test(character));
    width = match ? match[1] : OTHER_CHARACTER_WIDTH;
    widthsByCharacter.set(character, width);
  }
  return width;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

/** Counts lines as a browser wraps them: at white space, and inside a word that fits no line. */
export function estimateLineCount(text: string, fontSize: number, lineWidth: number): number {
  const spaceWidth = estimateTextWidth(" ", fontSize);
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of text.trim().split(/[ \t\r\n]+/)) {
    if (usedWidth > 0 && usedWidth + estimateTextWidth(word, fontSize) > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    for (const character of word) {
      const characterWidth = getCharacterWidth(character) * fontSize;
      if (usedWidth + characterWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      usedWidth += characterWidth;
    }
    usedWidth += spaceWidth;
  }
  return lineCount;
}
