import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../components/ui';

/** Speaks `text` with the phone's own voice. Speech stops when the component unmounts. */
export function useReadAloud(text: string): { isSpeaking: boolean; toggleSpeech(): void } {
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    if (!isSpeaking) {
      return undefined;
    }
    // An utterance that was stopped can still report its end, after the next one has started.
    let isCurrent = true;
    const finishSpeech = (): void => {
      if (isCurrent) {
        setIsSpeaking(false);
      }
    };
    Speech.speak(text, {
      // The app's default audio session on iOS is muted by the silent switch.
      useApplicationAudioSession: false,
      onDone: finishSpeech,
      onStopped: finishSpeech,
      onError: () => {
        if (isCurrent) {
          showErrorToast("Couldn't read aloud. Check your phone's speech settings.");
        }
        finishSpeech();
      },
    });
    return () => {
      isCurrent = false;
      void Speech.stop();
    };
  }, [isSpeaking, text]);

  return { isSpeaking, toggleSpeech: () => setIsSpeaking(!isSpeaking) };
}
