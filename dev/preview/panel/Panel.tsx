import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SAMPLE_SCENES } from '../../samples/scenes';
import { chooseImageFile } from '../chooseImageFile';
import type { PreviewApi } from '../previewApi';
import {
  CAMERA_FIELDS,
  CONDITION_FIELDS,
  PERMISSION_FIELDS,
  type Field,
} from './fields';
import { SelectRow } from './SelectRow';

const SCENE_OPTIONS = {
  allScenes: 'Each scene in turn',
  ...Object.fromEntries(SAMPLE_SCENES.map(({ name }) => [name, name])),
};

interface PanelProps {
  preview: PreviewApi;
  onReload: () => void;
}

export function Panel({ preview, onReload }: PanelProps): ReactElement {
  const settings = useStore(preview.settings);
  const [progressText, setProgressText] = useState('');
  const [errorText, setErrorText] = useState('');
  const { cameraImage } = settings;
  const isScene = typeof cameraImage === 'string';

  async function changeSetting(name: string, value: string): Promise<void> {
    preview.settings.setState({ [name]: value });
    if (preview.isReloadRequired()) {
      await runAndReload('Restarting the app…', preview.flushStorage);
    }
  }

  async function chooseCameraFile(): Promise<void> {
    setErrorText('');
    const bytes = await chooseImageFile();
    if (bytes) {
      await createImageBitmap(new Blob([bytes])).then(
        () => preview.settings.setState({ cameraImage: bytes }),
        () => setErrorText('This file cannot be read. Choose a JPEG or a PNG.'),
      );
    }
  }

  async function runAndReload(
    text: string,
    action: () => Promise<void>,
  ): Promise<void> {
    setErrorText('');
    setProgressText(text);
    try {
      await action();
      onReload();
    } catch (error) {
      setErrorText(String(error));
    } finally {
      setProgressText('');
    }
  }

  function renderField({ name, label, options }: Field): ReactElement {
    return (
      <SelectRow
        key={name}
        label={label}
        value={settings[name]}
        options={options}
        onChange={value => changeSetting(name, value)}
      />
    );
  }

  return (
    <fieldset disabled={progressText !== ''}>
      <h2>Camera</h2>
      <SelectRow
        label="Camera image"
        value={isScene ? cameraImage : 'file'}
        options={
          isScene ? SCENE_OPTIONS : { ...SCENE_OPTIONS, file: 'Chosen file' }
        }
        onChange={value => changeSetting('cameraImage', value)}
      />
      <div className="row">
        <span />
        <button onClick={chooseCameraFile}>Choose a file…</button>
      </div>
      {CAMERA_FIELDS.map(renderField)}
      <h2>Permissions</h2>
      {PERMISSION_FIELDS.map(renderField)}
      <h2>Conditions</h2>
      {CONDITION_FIELDS.map(renderField)}
      <h2>Data</h2>
      <div className="row">
        <button
          onClick={() => runAndReload('Resetting…', preview.resetProfile)}
        >
          Reset
        </button>
        <button
          onClick={() =>
            runAndReload(
              'Taking photos and printing reports…',
              preview.loadSampleData,
            )
          }
        >
          Load sample data
        </button>
      </div>
      <p role="status">
        {progressText || 'Both replace everything in the app.'}
      </p>
      {errorText && <p role="alert">{errorText}</p>}
    </fieldset>
  );
}
