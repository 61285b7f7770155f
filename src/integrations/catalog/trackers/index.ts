import type { Connector } from '../../connector-schema';
import { asana } from './asana';
import { bitrix24 } from './bitrix24';
import { clickUp } from './click-up';
import { clockify } from './clockify';
import { gitea } from './gitea';
import { github } from './github';
import { gitlab } from './gitlab';
import { googleTasks } from './google-tasks';
import { habitica } from './habitica';
import { jira } from './jira';
import { linear } from './linear';
import { microsoftToDo } from './microsoft-to-do';
import { monday } from './monday';
import { redmine } from './redmine';
import { strava } from './strava';
import { tickTick } from './tick-tick';
import { todoist } from './todoist';
import { togglTrack } from './toggl-track';
import { trello } from './trello';
import { yandexTracker } from './yandex-tracker';
import { ynab } from './ynab';
import { youTrack } from './you-track';

export const trackerConnectors: Connector[] = [
  asana,
  bitrix24,
  clickUp,
  clockify,
  gitea,
  github,
  gitlab,
  googleTasks,
  habitica,
  jira,
  linear,
  microsoftToDo,
  monday,
  redmine,
  strava,
  tickTick,
  todoist,
  togglTrack,
  trello,
  yandexTracker,
  ynab,
  youTrack,
];
