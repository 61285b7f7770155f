import type { Connector, Operation, SavingRequest } from '../../connector-schema';

const FIND_USER: SavingRequest = {
  request: 'GET /users/me',
  save: { userUri: ['resource.uri', 'https://api.calendly.com/users/AA01'] },
};

const PAGING: Operation['paging'] = { type: 'cursor', next: 'pagination.next_page_token' };

export const calendly: Connector = {
  id: 'calendly',
  name: 'Calendly',
  icon: 'calendly',
  docsUrl: 'https://developer.calendly.com/api-docs',
  credentialsUrl: 'https://calendly.com/integrations/api_webhooks',
  baseUrl: 'https://api.calendly.com',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /users/me', account: 'resource.email' },
  operations: {
    listEvents: {
      before: [FIND_USER],
      request: 'GET /scheduled_events',
      query: {
        user: '{userUri}',
        status: 'active',
        min_start_time: '{$now}',
        sort: 'start_time:asc',
        page_token: '{$page}',
      },
      items: 'collection',
      paging: PAGING,
      output: {
        id: ['uri', 'https://api.calendly.com/scheduled_events/GB01'],
        title: ['name', 'Intro call'],
        start: ['start_time', '2027-01-11T09:00:00Z'],
      },
    },
    listContacts: {
      request: 'GET /scheduled_events/{eventId|after:/}/invitees',
      params: { eventId: 'id' },
      query: { page_token: '{$page}' },
      items: 'collection',
      paging: PAGING,
      output: { name: ['name', 'Ada'], email: ['email', 'ada@example.com'] },
    },
    cancelEvent: {
      request: 'POST /scheduled_events/{eventId|after:/}/cancellation',
      params: { eventId: 'id', comment: 'text?' },
      json: { reason: '{comment}' },
    },
    listEventTypes: {
      before: [FIND_USER],
      request: 'GET /event_types',
      query: { user: '{userUri}', page_token: '{$page}' },
      items: 'collection',
      paging: PAGING,
      output: {
        id: ['uri', 'https://api.calendly.com/event_types/AA01'],
        name: ['name', 'Intro call'],
        url: ['scheduling_url', 'https://calendly.com/ada/intro'],
      },
    },
    createShareLink: {
      request: 'POST /scheduling_links',
      params: { eventTypeId: 'id' },
      json: {
        max_event_count: 1,
        owner_type: 'EventType',
        owner: 'https://api.calendly.com/event_types/{eventTypeId|after:/}',
      },
      output: ['resource.booking_url', 'https://calendly.com/d/abcd'],
    },
  },
};
