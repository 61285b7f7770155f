import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type { Contact } from '../../platform/device-communication';

export interface Spec extends TurboModule {
  findContacts(field: string, query: string, limit: number): Promise<Contact[]>;
  createContact(name: string, phone: string, email: string, company: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenContacts');
