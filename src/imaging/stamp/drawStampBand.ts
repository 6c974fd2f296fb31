import type { SkCanvas, SkParagraph } from '@shopify/react-native-skia';
import { findCharacterBoundary } from 'src/domain/stamp/characterBoundary';
import {
  getStampMetrics,
  hasRuleAbove,
  STAMP_COLORS,
  STAMP_LINE_STYLES,
} from 'src/domain/stamp/stampLayout';
import { isRightToLeft } from 'src/domain/stamp/textDirection';
import type { Size, SkiaApi, StampLine } from 'src/types';
import {
  TEXT_ALIGN_LEFT,
  TEXT_DIRECTION_LTR,
  TEXT_DIRECTION_RTL,
} from '../skiaEnums';
import { fillRect } from '../skiaImages';
import type { StampFonts } from './stampFonts';

const ELLIPSIS = '…';

function layOutParagraph(
  skia: SkiaApi,
  fonts: StampFonts,
  line: StampLine,
  imageSize: Size,
): SkParagraph {
  const { fontSize, lineHeight, margin } = getStampMetrics(imageSize);
  const { weight, maxLineCount } = STAMP_LINE_STYLES[line.kind];
  // An ellipsis without maxLines would limit the paragraph to one line.
  const truncation = maxLineCount
    ? { maxLines: maxLineCount, ellipsis: ELLIPSIS }
    : {};
  const paragraphStyle = {
    textAlign: TEXT_ALIGN_LEFT,
    textDirection: isRightToLeft(line.text)
      ? TEXT_DIRECTION_RTL
      : TEXT_DIRECTION_LTR,
    ...truncation,
  };
  // The builder is left to the garbage collector: its dispose() is typed but absent on a phone.
  const paragraph = skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider)
    .pushStyle({
      color: skia.Color(STAMP_COLORS.text),
      fontFamilies: fonts.families,
      fontSize,
      fontStyle: { weight },
      heightMultiplier: lineHeight / fontSize,
      halfLeading: true,
    })
    .addText(line.text)
    .build();
  paragraph.layout(imageSize.width - 2 * margin);
  return paragraph;
}

/** The caller disposes the paragraph. */
export function layOutStampLine(
  skia: SkiaApi,
  fonts: StampFonts,
  line: StampLine,
  imageSize: Size,
): SkParagraph {
  const paragraph = layOutParagraph(skia, fonts, line, imageSize);
  const endIndex = paragraph.getLineMetrics().pop()?.endIndex ?? 0;
  const boundary = findCharacterBoundary(line.text, endIndex);
  if (boundary === endIndex) {
    return paragraph;
  }
  // Skia cuts between glyphs, which can part a consonant from its vowel sign.
  paragraph.dispose();
  const text = line.text.slice(0, boundary) + ELLIPSIS;
  return layOutParagraph(skia, fonts, { ...line, text }, imageSize);
}

export function drawStampBand(
  skia: SkiaApi,
  canvas: SkCanvas,
  fonts: StampFonts,
  lines: StampLine[],
  imageSize: Size,
): void {
  if (lines.length === 0) {
    return;
  }
  const { margin, bandPadding, ruleMargin, ruleThickness } =
    getStampMetrics(imageSize);
  const rows = lines.map((line, index) => ({
    paragraph: layOutStampLine(skia, fonts, line, imageSize),
    ruleHeight: hasRuleAbove(line.kind, index)
      ? 2 * ruleMargin + ruleThickness
      : 0,
  }));
  const contentHeight = rows.reduce(
    (sum, row) => sum + row.ruleHeight + row.paragraph.getHeight(),
    0,
  );
  const bandHeight = Math.ceil(contentHeight + 2 * bandPadding);
  const bandTop = imageSize.height - bandHeight;

  fillRect(
    skia,
    canvas,
    { x: 0, y: bandTop, width: imageSize.width, height: bandHeight },
    STAMP_COLORS.band,
  );

  let rowTop = bandTop + bandPadding;
  for (const { paragraph, ruleHeight } of rows) {
    if (ruleHeight > 0) {
      const ruleRect = {
        x: margin,
        y: rowTop + ruleMargin,
        width: imageSize.width - 2 * margin,
        height: ruleThickness,
      };
      fillRect(skia, canvas, ruleRect, STAMP_COLORS.rule);
    }
    paragraph.paint(canvas, margin, rowTop + ruleHeight);
    rowTop += ruleHeight + paragraph.getHeight();
    paragraph.dispose();
  }
}
