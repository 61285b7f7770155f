export const STAND_IN_PLAN = { when: [], plan: ['open app'] };
export const STAND_IN_DRAFT = { name: 'Stand-in', note: '', triggers: [], steps: [] };
