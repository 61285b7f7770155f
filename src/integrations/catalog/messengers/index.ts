import type { Connector } from '../../connector-schema';
import { bluesky } from './bluesky';
import { discord } from './discord';
import { googleChat } from './google-chat';
import { line } from './line';
import { mastodon } from './mastodon';
import { matrix } from './matrix';
import { mattermost } from './mattermost';
import { maxMessenger } from './max-messenger';
import { microsoftTeams } from './microsoft-teams';
import { nextcloudTalk } from './nextcloud-talk';
import { rocketChat } from './rocket-chat';
import { signalCli } from './signal-cli';
import { slack } from './slack';
import { telegram } from './telegram';
import { threema } from './threema';
import { twilio } from './twilio';
import { viber } from './viber';
import { vk } from './vk';
import { vonage } from './vonage';
import { webex } from './webex';
import { whatsapp } from './whatsapp';
import { zulip } from './zulip';

export const messengerConnectors: Connector[] = [
  bluesky,
  discord,
  googleChat,
  line,
  mastodon,
  matrix,
  mattermost,
  maxMessenger,
  microsoftTeams,
  nextcloudTalk,
  rocketChat,
  signalCli,
  slack,
  telegram,
  threema,
  twilio,
  viber,
  vk,
  vonage,
  webex,
  whatsapp,
  zulip,
];
