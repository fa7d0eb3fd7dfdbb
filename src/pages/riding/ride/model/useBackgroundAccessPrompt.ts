import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { getServices } from '@/shared/platform';
import { readSetting, useSetting, type Setting } from '@/shared/settings';

const promptAnsweredSetting: Setting<boolean> = {
  key: 'isBackgroundLocationPromptAnswered',
  schema: z.boolean(),
  defaultValue: false,
};

async function isPromptNeeded(): Promise<boolean> {
  if (await readSetting(promptAnsweredSetting)) return false;
  return getServices().location.canRequestBackgroundAccess();
}

/** Asks once, when a ride has already started. Google Play requires an explanation before the system dialog. */
export function useBackgroundAccessPrompt(): {
  isOpen: boolean;
  answerPrompt: (isAccepted: boolean) => void;
} {
  const [isAnswered, setIsAnswered] = useState(false);
  const [, storeIsAnswered] = useSetting(promptAnsweredSetting);
  const { data: isNeeded = false } = useQuery({
    queryKey: ['backgroundLocationPrompt'],
    queryFn: isPromptNeeded,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { mutate: requestAccess } = useMutation({
    mutationFn: () => getServices().location.requestBackgroundAccess(),
  });

  function answerPrompt(isAccepted: boolean): void {
    setIsAnswered(true);
    storeIsAnswered(true);
    if (isAccepted) requestAccess();
  }

  return { isOpen: isNeeded && !isAnswered, answerPrompt };
}
