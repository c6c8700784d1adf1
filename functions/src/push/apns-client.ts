import { ApnsClient, Host } from 'apns2';
import { defineSecret, defineString, select } from 'firebase-functions/params';

export const apnsSigningKey = defineSecret('APNS_SIGNING_KEY');
const apnsKeyId = defineString('APNS_KEY_ID', {
  description: 'The id of the APNs signing key',
});
const apnsTeamId = defineString('APNS_TEAM_ID', {
  description: 'The id of the Apple Developer team',
});
const apnsTopic = defineString('APNS_TOPIC', {
  description: 'The bundle id of the iOS app',
  default: 'de.glanzzeit.app',
});
const apnsHost = defineString('APNS_HOST', {
  description: 'The sandbox host serves builds that Xcode installs directly',
  default: Host.production,
  input: select([Host.production, Host.development]),
});

let client: ApnsClient | undefined;

/** The client is reused, because APNs limits how often a provider may sign a new token. */
export function getApnsClient(): ApnsClient {
  client ??= new ApnsClient({
    signingKey: apnsSigningKey.value(),
    keyId: apnsKeyId.value(),
    team: apnsTeamId.value(),
    defaultTopic: apnsTopic.value(),
    host: apnsHost.value(),
  });
  return client;
}
