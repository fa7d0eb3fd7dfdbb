import { setStringAsync } from 'expo-clipboard';
import { useToast } from './Toast';

/** Returns a function that writes `text` to the clipboard and shows `confirmation` as a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const toast = useToast();
  return (text, confirmation) =>
    void setStringAsync(text).then(() => toast.showMessage(confirmation), toast.showError);
}
