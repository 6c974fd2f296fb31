import { useEffect, useMemo, useState } from 'react';
import { getErrorMessage } from 'src/domain/errorMessages';
import { useAppContext, useJob } from 'src/hooks';
import type { LogoSource } from 'src/imaging/logo/logoSource';
import { renderLogo } from 'src/imaging/logo/renderLogo';
import { importLogo, type ImportedLogo } from 'src/operations/logo/importLogo';
import { loadLogoSource } from 'src/operations/logo/storedLogo';
import type { LogoBackground, LogoImage } from 'src/types';

interface LogoDraft {
  source: LogoSource | null;
  /** `source` with `background` drawn in. */
  preview: LogoImage | null;
  background: LogoBackground;
  isTrimmed: boolean;
  isChanged: boolean;
  isProcessing: boolean;
  errorMessage: string | null;
  setBackground(background: LogoBackground): void;
  chooseFile(): void;
}

export function createPngDataUri(pngBase64: string): string {
  return `data:image/png;base64,${pngBase64}`;
}

/** Holds the logo being edited in memory, so leaving the screen changes nothing and leaves no file. */
export function useLogoDraft(): LogoDraft {
  const context = useAppContext();
  const [savedSettings] = useState(context.stores.settings.get);
  const [savedSource, setSavedSource] = useState<LogoSource | null>(null);
  const [importedLogo, setImportedLogo] = useState<ImportedLogo | null>(null);
  const [background, setBackground] = useState(savedSettings.logoBackground);
  const [isProcessing, setIsProcessing] = useState(
    savedSettings.logoSourceUri !== null,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const importJob = useJob('importLogo', setErrorMessage);

  useEffect(() => {
    loadLogoSource(context)
      .then(setSavedSource, error =>
        setErrorMessage(getErrorMessage('loadLogo', error)),
      )
      .finally(() => setIsProcessing(false));
  }, [context]);

  const source = importedLogo?.source ?? savedSource;
  const preview = useMemo(() => {
    if (source === null) {
      return null;
    }
    const { pngBase64, aspectRatio } = renderLogo(
      context.services.graphics.skia,
      source,
      background,
    );
    return { uri: createPngDataUri(pngBase64), aspectRatio };
  }, [context, source, background]);

  function startProcessing(): void {
    setErrorMessage(null);
    setIsProcessing(true);
  }

  function chooseFile(): void {
    importJob.run(async () => {
      const logo = await importLogo(context, startProcessing).finally(() =>
        setIsProcessing(false),
      );
      if (logo !== null) {
        setImportedLogo(logo);
        setBackground('auto');
      }
    });
  }

  return {
    source,
    preview,
    background,
    isTrimmed: importedLogo?.isTrimmed ?? false,
    isChanged:
      importedLogo !== null || background !== savedSettings.logoBackground,
    isProcessing,
    errorMessage,
    setBackground,
    chooseFile,
  };
}
