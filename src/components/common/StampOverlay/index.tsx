import { Fragment, type ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import {
  getLogoRect,
  getStampMetrics,
  hasRuleAbove,
  STAMP_COLORS,
  STAMP_LINE_STYLES,
} from 'src/domain/stamp/stampLayout';
import { FONT_FAMILIES } from 'src/theme';
import type { LogoImage, Size, StampLine } from 'src/types';

export interface StampOverlayProps {
  lines: StampLine[];
  logo: LogoImage | null;
  /** The size of the whole photo, which sets the proportions. The parent may show only a part of it. */
  photoSize: Size;
}

/** Lays the stamp over its parent with views, in the proportions that Skia draws into a photo. */
export default function StampOverlay({
  lines,
  logo,
  photoSize,
}: StampOverlayProps): ReactElement {
  const {
    fontSize,
    lineHeight,
    margin,
    bandPadding,
    ruleMargin,
    ruleThickness,
  } = getStampMetrics(photoSize);
  const { width, height } = getLogoRect(photoSize, logo?.aspectRatio ?? 1);
  return (
    <View style={styles.overlay}>
      {logo && (
        <Image
          testID="stamp-logo"
          source={{ uri: logo.uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={[styles.logo, { top: margin, right: margin, width, height }]}
        />
      )}
      {lines.length > 0 && (
        <View
          testID="stamp-band"
          style={[
            styles.band,
            { paddingHorizontal: margin, paddingVertical: bandPadding },
          ]}
        >
          {lines.map(({ kind, text }, index) => (
            <Fragment key={kind}>
              {hasRuleAbove(kind, index) && (
                <View
                  style={[
                    styles.rule,
                    { height: ruleThickness, marginVertical: ruleMargin },
                  ]}
                />
              )}
              <Text
                allowFontScaling={false}
                numberOfLines={STAMP_LINE_STYLES[kind].maxLineCount}
                style={[
                  styles.text,
                  {
                    fontSize,
                    lineHeight,
                    fontFamily: FONT_FAMILIES[STAMP_LINE_STYLES[kind].weight],
                  },
                ]}
              >
                {text}
              </Text>
            </Fragment>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  logo: { position: 'absolute' },
  band: { backgroundColor: STAMP_COLORS.band },
  rule: { backgroundColor: STAMP_COLORS.rule },
  text: {
    color: STAMP_COLORS.text,
    includeFontPadding: false,
    textAlign: 'left',
  },
});
