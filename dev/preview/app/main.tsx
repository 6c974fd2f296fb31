import { createRoot } from 'react-dom/client';
import App from '../../../App';
import { PREVIEW_READY_EVENT } from '../previewApi';
import { createPreview } from './createPreview';

// A phone has its fonts before the first layout.
const fontLoads = Array.from(document.fonts, font => font.load());
const [preview] = await Promise.all([createPreview(), ...fontLoads]);

createRoot(document.getElementById('root')!).render(
  <App context={preview.context} />,
);
window.preview = preview;
window.top?.dispatchEvent(new Event(PREVIEW_READY_EVENT));
