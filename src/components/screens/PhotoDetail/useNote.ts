import { useState } from 'react';
import { getErrorMessage } from 'src/domain/errorMessages';
import { useAppContext } from 'src/hooks';
import { saveNote } from 'src/operations/photos/saveNote';
import type { Photo } from 'src/types';

interface Note {
  text: string;
  /** Set while `text` could not be saved. */
  errorMessage: string | null;
  changeText(text: string): void;
}

/** Saves on every keystroke. A write is one small synchronous record, and a crash then loses no text. */
export function useNote(photo: Photo): Note {
  const context = useAppContext();
  const [text, setText] = useState(photo.note);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    try {
      saveNote(context, photo.id, newText);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(getErrorMessage('saveNote', error));
    }
  }

  return { text, errorMessage, changeText };
}
