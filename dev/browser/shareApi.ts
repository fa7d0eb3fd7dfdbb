/** React Native's `Share` calls `navigator.share`, which most desktop browsers lack. */
export function addMissingShareApi(): void {
  navigator.share ??= async (content) => window.alert(`Shared text:\n\n${content?.text}`);
}
