const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|]/gu;

/** Replaces the characters that a file system reserves, so that `name` cannot become a path. */
export function buildAttachmentName(name: string): string {
  return name.replace(RESERVED_CHARACTERS, '_');
}
