import type { ReactElement } from 'react';
import { AppText } from '../content/AppText';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="metadata" color="danger">
      {message}
    </AppText>
  );
}
