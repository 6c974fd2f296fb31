import type { Control } from 'react-hook-form';
import { pickStampOptions } from 'src/domain/stamp/stampContent';
import type { LogoSettings, Settings } from 'src/types';

/** The logo editor saves on its own, so the form never holds or overwrites the logo. */
export type SettingsFormValues = Omit<
  Settings,
  keyof LogoSettings | 'onboarded'
>;

export interface SettingsSectionProps {
  control: Control<SettingsFormValues>;
}

export function pickFormValues(settings: Settings): SettingsFormValues {
  const { inspectorName, companyName, theme, paperSize } = settings;
  return {
    inspectorName,
    companyName,
    theme,
    paperSize,
    ...pickStampOptions(settings),
  };
}
