import type { Operation, ParamOptions } from '../../connector-schema';

export const SAMPLE_TITLE = 'Replace the water filter';
export const SAMPLE_DATE = '2027-03-01';
export const SAMPLE_TIME = '2027-03-01T09:00:00Z';

export const OPTIONAL_ID: ParamOptions = { type: 'id', isOptional: true, isAdvanced: true };
export const ISSUE_NUMBER: ParamOptions = { type: 'integer', min: 1, example: 42 };
export const ISSUE_KEY: ParamOptions = { type: 'id', example: 'HOME-42' };
export const STATE_FILTER: ParamOptions = {
  type: 'choice',
  options: { open: 'open', closed: 'closed', all: 'all' },
};
const NEW_STATE: ParamOptions = {
  type: 'choice',
  isOptional: true,
  options: { open: 'open', closed: 'closed' },
};
/** The scale of Linear and ClickUp, on which 1 is the most urgent. */
export const RANKED_PRIORITY: ParamOptions = {
  type: 'choice',
  isOptional: true,
  options: { low: 4, normal: 3, high: 2, urgent: 1 },
};

/** Gitea implements this request of GitHub's API unchanged. */
export const UPDATE_REPOSITORY_ISSUE: Operation = {
  request: 'PATCH /repos/{owner}/{repository}/issues/{issueNumber}',
  params: {
    owner: 'id',
    repository: 'id',
    issueNumber: ISSUE_NUMBER,
    state: NEW_STATE,
    title: 'text?',
    description: 'multiline?',
  },
  sentence: '{issueNumber} in {repository}',
  json: { state: '{state}', title: '{title}', body: '{description}' },
};
