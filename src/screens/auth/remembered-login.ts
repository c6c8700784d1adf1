import { z } from 'zod';
import { parseStoredValue } from '../../redux/parse-stored-value';
import type { KeyValueStorage } from '../../services/storage/key-value-storage';

const STORAGE_KEY = 'rememberedLogin';

const loginSchema = z.object({ companyCode: z.string(), username: z.string() });
type Login = z.infer<typeof loginSchema>;

/** The company code and username of the last sign-in. They outlast a sign-out. */
export function readRememberedLogin(storage: KeyValueStorage): Login {
  return (
    parseStoredValue(loginSchema, storage.getItem(STORAGE_KEY)) ?? {
      companyCode: '',
      username: '',
    }
  );
}

export function rememberLogin(
  storage: KeyValueStorage,
  { companyCode, username }: Login,
): void {
  storage.setItem(STORAGE_KEY, JSON.stringify({ companyCode, username }));
}
