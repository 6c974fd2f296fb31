import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card, Typography } from 'src/components/common';
import { fitAspectRatio, scalePixelSize } from 'src/domain/geometry';
import { NEUTRAL_ACCENT_COLOR } from 'src/domain/logo/logoRules';
import { HEADER_LOGO_BOX, REPORT_COLORS } from 'src/domain/report/reportStyles';
import { useCurrentTime } from 'src/hooks';
import { SPACING } from 'src/theme';
import type { LogoImage } from 'src/types';
import { formatDate } from 'src/utils/format';

const LOGO_BOX = scalePixelSize(HEADER_LOGO_BOX, 0.55);

interface ReportHeaderPreviewProps {
  companyName: string;
  logo: LogoImage | null;
  accentColor?: string;
}

/** A picture of a printed header, so its colours and text size ignore the theme and the system text size. */
export default function ReportHeaderPreview({
  companyName,
  logo,
  accentColor = NEUTRAL_ACCENT_COLOR,
}: ReportHeaderPreviewProps): ReactElement {
  const date = formatDate(useCurrentTime());
  return (
    <Card
      accessible
      role="img"
      aria-label="The logo in a report’s header"
      style={styles.paper}
    >
      <View style={[styles.header, { borderColor: accentColor }]}>
        {logo && (
          <Image
            source={{ uri: logo.uri }}
            resizeMode="contain"
            fadeDuration={0}
            style={fitAspectRatio(logo.aspectRatio, LOGO_BOX)}
          />
        )}
        <Typography
          weight={600}
          allowFontScaling={false}
          numberOfLines={2}
          style={styles.company}
        >
          {companyName || 'Your company'}
        </Typography>
        <View style={styles.heading}>
          <Typography
            weight={600}
            allowFontScaling={false}
            style={styles.title}
          >
            Report title
          </Typography>
          <Typography allowFontScaling={false} style={styles.subtitle}>
            Site or project · {date}
          </Typography>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: REPORT_COLORS.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: LOGO_BOX.height + 10,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 2,
  },
  company: { flex: 1, color: REPORT_COLORS.text, fontSize: 9, lineHeight: 12 },
  heading: { alignItems: 'flex-end' },
  title: { color: REPORT_COLORS.text, fontSize: 11, lineHeight: 15 },
  subtitle: { color: REPORT_COLORS.secondaryText, fontSize: 7, lineHeight: 10 },
});
