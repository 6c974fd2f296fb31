import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { Unsubscribe } from 'src/types';
import { PREVIEW_READY_EVENT, type PreviewApi } from '../previewApi';
import { Panel } from './Panel';

// panel.css has the same breakpoint.
const narrowWindowQuery = window.matchMedia('(max-width: 799px)');

function subscribeToWindowWidth(listener: () => void): Unsubscribe {
  narrowWindowQuery.addEventListener('change', listener);
  return () => narrowWindowQuery.removeEventListener('change', listener);
}

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [preview, setPreview] = useState<PreviewApi>();
  const isNarrow = useSyncExternalStore(
    subscribeToWindowWidth,
    () => narrowWindowQuery.matches,
  );

  useEffect(() => {
    const handleReady = (): void =>
      setPreview(frameRef.current?.contentWindow?.preview);
    window.addEventListener(PREVIEW_READY_EVENT, handleReady);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, handleReady);
  }, []);

  function reloadApp(): void {
    setPreview(undefined);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main>
      <iframe ref={frameRef} title="Waystamp" src="/app.html" />
      <details open={!isNarrow}>
        <summary>Simulated phone</summary>
        {preview ? (
          <Panel preview={preview} onReload={reloadApp} />
        ) : (
          <p>Starting the app…</p>
        )}
      </details>
    </main>
  );
}
