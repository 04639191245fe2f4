import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';

import { StyleSheet } from 'react-native';

// The preset puts in Expo's decoder, which lacks the encodings that fontkit asks for as it loads.
globalThis.TextDecoder = TextDecoder;
const { create } = jest.requireActual('fontkit');

const FILES = { JakartaMedium: 'Medium', JakartaBold: 'Bold', JakartaHeavy: 'ExtraBold' };
const fonts = Object.fromEntries(
  Object.entries(FILES).map(([family, weight]) => [
    family,
    create(readFileSync(`assets/fonts/PlusJakartaSans-${weight}.ttf`)),
  ]),
);

// A line may end after a space, or after a dash or slash that follows a letter or digit.
const BREAKS = /(?<=[ \n]|\w[-–—/])/;
const measured = new Map();

function ems(text, family) {
  if (family === 'Icons') return [...text].length;
  const key = `${family} ${text}`;
  // A library's own label is in the system font, which is about as wide.
  const font = fonts[family] ?? fonts.JakartaMedium;
  if (!measured.has(key)) measured.set(key, font.layout(text).advanceWidth / font.unitsPerEm);
  return measured.get(key);
}

/** The stretches of a Text and the Texts within it, each with the style that it inherits. */
function runsOf(node, inherited) {
  if (typeof node === 'string') return [{ text: node, style: inherited }];
  const own = typeof node.type === 'string' && StyleSheet.flatten(node.props.style);
  return node.children.flatMap((child) => runsOf(child, { ...inherited, ...own }));
}

/** A Text element, set in the shipped fonts at the user's text size. */
export class Paragraph {
  constructor(element, fontScale) {
    const { allowFontScaling = true, maxFontSizeMultiplier, numberOfLines } = element.props;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const runs = runsOf(element, { fontSize: 14, letterSpacing: 0 });
    this.text = runs.map(({ text }) => text).join('');
    this.maxLines = numberOfLines || Infinity;
    this.lineHeight =
      scale * Math.max(0, ...runs.map(({ style }) => style.lineHeight ?? style.fontSize * 1.26));
    this.words = runs.flatMap(({ text, style }) => {
      const widthOf = (part) =>
        scale * (ems(part, style.fontFamily) * style.fontSize + style.letterSpacing * part.length);
      const shown = style.textTransform === 'uppercase' ? text.toUpperCase() : text;
      return shown.split(BREAKS).map((word) => ({
        text: word.trim(),
        width: widthOf(word.trimEnd()),
        advance: widthOf(word),
        endsLine: word.endsWith('\n'),
      }));
    });
  }

  /** The width of each line. As on a phone, a word that fits no line breaks anywhere. */
  linesWithin(room) {
    const limit = Math.max(room, 1);
    const lines = [];
    let pen = Infinity;
    for (const { width, advance, endsLine } of this.words) {
      if (pen + width > limit) pen = 0;
      else lines.pop();
      for (; pen + width > limit; pen -= limit) lines.push(limit);
      lines.push(pen + width);
      pen += endsLine ? Infinity : advance;
    }
    return lines;
  }

  /** What Yoga is told. Text that wraps takes all the width that it was offered. */
  sizeWithin(room) {
    const lines = this.linesWithin(room);
    const wraps = lines.length > this.linesWithin(Number.MAX_VALUE).length;
    return {
      width: wraps ? room : Math.min(Math.ceil(Math.max(0, ...lines)), room),
      height: Math.min(lines.length, this.maxLines) * this.lineHeight,
    };
  }
}
