export type IntegrationsPlatform = object;
