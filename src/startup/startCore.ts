import Constants from 'expo-constants';
import { openCore, type Core } from '@/actions/Core';
import { followEntitlement } from '@/actions/subscription';
import { assets } from '@/device/assets';
import { files } from '@/device/files';
import { images } from '@/device/images';
import { newId } from '@/device/newId';
import { openSql } from '@/device/sql';
import { store } from '@/device/store';

export async function startCore(): Promise<{ core: Core; stop(): void }> {
  const core = await openCore({
    sql: await openSql(),
    files,
    images,
    assets,
    store,
    appVersion: Constants.expoConfig?.version ?? '',
    now: () => new Date().toISOString(),
    newId,
  });
  return { core, stop: followEntitlement(core) };
}
