import { base64 } from '@scure/base';
import { ApiClient } from '../api/ApiClient';
import { IssuerAccount } from '../issuer/IssuerAccount';
import { Connectivity } from '../sync/Connectivity';
import { FeedReader } from '../sync/FeedReader';
import { OnlineSync } from '../sync/OnlineSync';
import { UploadQueue } from '../sync/UploadQueue';
import type { AlertServices } from './createAlertServices';
import type { EngineContext } from './EngineContext';

const PUSH_TOKEN_BYTE_COUNT = 32;

/** Everything that talks to the server. */
export interface OnlineServices {
  connectivity: Connectivity;
  onlineSync: OnlineSync;
  issuerAccount: IssuerAccount;
  uploadQueue: UploadQueue;
}

/** The first call also saves the new device id, which the token is registered under. */
function getOrCreatePushToken({ random, settings }: EngineContext): string {
  const savedToken = settings.getValue().pushToken;
  if (savedToken !== null) {
    return savedToken;
  }
  const pushToken = base64.encode(random.generateBytes(PUSH_TOKEN_BYTE_COUNT));
  settings.updateFields({ pushToken });
  return pushToken;
}

export function createOnlineServices(context: EngineContext & AlertServices): OnlineServices {
  const { clock, createPushChannel, httpClient, random, serverClock, settings } = context;
  const api = new ApiClient(httpClient, clock, serverClock);
  const token = getOrCreatePushToken(context);
  const pushChannel = createPushChannel({
    api,
    clock,
    random,
    token,
    deviceId: settings.getValue().deviceId,
  });
  const connectivity = new Connectivity(context);
  const feedReader = new FeedReader({ ...context, api, connectivity });
  const onlineSync = new OnlineSync({ ...context, connectivity, feedReader, pushChannel });
  const issuerAccount = new IssuerAccount({ ...context, api });
  const uploadQueue = new UploadQueue({ ...context, api, issuerAccount, isCaughtUp: onlineSync.isCaughtUp });
  return { connectivity, onlineSync, issuerAccount, uploadQueue };
}
