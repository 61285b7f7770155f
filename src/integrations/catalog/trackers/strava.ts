import type { Connector } from '../../connector-schema';
import { SAMPLE_TIME } from './shared';

export const strava: Connector = {
  id: 'strava',
  name: 'Strava',
  icon: 'strava',
  docsUrl: 'https://developers.strava.com/docs/reference/',
  credentialsUrl: 'https://www.strava.com/settings/api',
  baseUrl: 'https://www.strava.com/api/v3',
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://www.strava.com/oauth/authorize',
    tokenUrl: 'https://www.strava.com/oauth/token',
    scope: 'read,activity:read_all,activity:write',
    clientSecret: 'required',
  },
  test: { request: 'GET /athlete', account: 'firstname' },
  operations: {
    createActivity: {
      request: 'POST /activities',
      params: {
        title: 'text',
        type: {
          type: 'choice',
          options: ['Run', 'Ride', 'Walk', 'Hike', 'Swim', 'WeightTraining', 'Yoga', 'Workout'],
        },
        start: 'date',
        minutes: { type: 'number', min: 1, example: 30 },
        distanceKm: { type: 'number', isOptional: true, min: 0 },
        description: 'multiline?',
      },
      sentence: '{title}',
      form: {
        name: '{title}',
        sport_type: '{type}',
        start_date_local: "{start|format:yyyy-MM-dd'T'HH:mm:ss}Z",
        elapsed_time: '{minutes|times:60|round}',
        distance: '{distanceKm|times:1000}',
        description: '{description}',
      },
      output: { id: ['id', '10984417723'] },
    },
    listActivities: {
      request: 'GET /athlete/activities',
      params: { since: 'date?' },
      query: { after: '{since|unix}', per_page: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: {
        id: ['id', '10984417723'],
        title: ['name', 'Morning run'],
        type: ['sport_type', 'Run'],
        start: ['start_date', SAMPLE_TIME],
        distanceMeters: ['distance', 5120],
        movingSeconds: ['moving_time', 1740],
      },
    },
    getActivity: {
      request: 'GET /activities/{activityId}',
      params: { activityId: 'id' },
      sentence: '{activityId}',
      output: {
        title: ['name', 'Morning run'],
        type: ['sport_type', 'Run'],
        start: ['start_date', SAMPLE_TIME],
        distanceMeters: ['distance', 5120],
        movingSeconds: ['moving_time', 1740],
        elevationGainMeters: ['total_elevation_gain', 46],
        calories: ['calories', 390],
      },
    },
    updateActivity: {
      request: 'PUT /activities/{activityId}',
      params: { activityId: 'id', title: 'text?', description: 'multiline?' },
      sentence: '{activityId}',
      json: { name: '{title}', description: '{description}' },
    },
  },
};
