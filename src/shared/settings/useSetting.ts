import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';
import { StorageWriteError } from '../storage';

/** A preference of this phone. It is not synced, and it outlives a logout. */
export interface Setting<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export async function readSetting<Value>({
  key,
  schema,
  defaultValue,
}: Setting<Value>): Promise<Value> {
  const storedValue = await AsyncStorage.getItem(`settings/${key}`);
  return storedValue === null ? defaultValue : schema.parse(JSON.parse(storedValue));
}

async function writeSetting<Value>({ key }: Setting<Value>, value: Value): Promise<void> {
  try {
    await AsyncStorage.setItem(`settings/${key}`, JSON.stringify(value));
  } catch (error) {
    throw new StorageWriteError(`setting ${key}`, error);
  }
}

export function useSetting<Value>(
  setting: Setting<Value>
): [value: Value, setValue: (value: Value) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['setting', setting.key];
  const { data = setting.defaultValue } = useQuery({
    queryKey,
    queryFn: () => readSetting(setting),
    staleTime: Infinity,
    meta: { belongsToDevice: true },
  });
  const { mutate } = useMutation({
    mutationFn: (value: Value) => writeSetting(setting, value),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return [data, mutate];
}
