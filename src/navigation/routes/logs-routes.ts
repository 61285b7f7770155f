import { RunDetailScreen } from '../../screens/logs/RunDetailScreen';
import type { ScreenMap } from '../route-types';

export type LogsParamList = {
  RunDetail: { runId: string };
};

export const logsScreens: ScreenMap<LogsParamList> = {
  RunDetail: { component: RunDetailScreen },
};
