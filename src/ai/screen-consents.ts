import { difference, omit, union, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ActionRegistry } from '../engine/action-definition';
import type { Step } from '../macro/macro';
import { CLOUD_PROVIDER_IDS, type CloudProviderId } from '../platform/ai';
import type { CoreServices } from '../runtime/core-services';
import { DocumentCollection } from '../storage/document-collection';
import { findProvider, parseProviderChoice, type AiSettings } from './provider-settings';
import { listScreenSendingSteps } from './screen-data-flow';

export type ConsentsByMacroId = Record<string, CloudProviderId[]>;

/** The cloud providers that an AI step may call. With a variable as its provider, that is any. */
function listCloudProviderIds(settings: AiSettings, params: Step['params']): CloudProviderId[] {
  const choice = parseProviderChoice(params);
  return CLOUD_PROVIDER_IDS.filter((id) => findProvider(settings, choice ?? id)?.id === id);
}

/** The cloud providers that would receive screen content from steps. */
export function listScreenRecipients(
  registry: ActionRegistry,
  settings: AiSettings,
  steps: Step[],
): CloudProviderId[] {
  return uniq(
    listScreenSendingSteps(registry, steps).flatMap(({ params }) =>
      listCloudProviderIds(settings, params),
    ),
  );
}

/**
 * Which macro may send screen content to which cloud provider. Consent is kept apart from the
 * macro and under its id, so an export, an import or a duplicate never carries it.
 */
export class ScreenConsents {
  readonly state = createStore<ConsentsByMacroId>(() => ({}));
  private readonly documents: DocumentCollection<CloudProviderId[]>;

  constructor(private readonly core: Pick<CoreServices, 'platform' | 'macroRepository'>) {
    this.documents = new DocumentCollection(core.platform.database, 'screenConsents');
  }

  /** A consent can precede its macro's first save, so it has no owner and is pruned here. */
  async load(): Promise<void> {
    const consents = await this.documents.listDocuments();
    this.state.setState(Object.fromEntries(consents));
    for (const macroId of consents.keys()) {
      if (!(await this.core.macroRepository.findSummary(macroId))) {
        await this.revokeConsent(macroId);
      }
    }
  }

  listMissingConsents(macroId: string, providerIds: CloudProviderId[]): CloudProviderId[] {
    return difference(providerIds, this.state.getState()[macroId] ?? []);
  }

  async grantConsent(macroId: string, providerIds: CloudProviderId[]): Promise<void> {
    const allowedIds = union(this.state.getState()[macroId] ?? [], providerIds);
    await this.documents.saveDocument(macroId, allowedIds);
    this.state.setState({ [macroId]: allowedIds });
  }

  async revokeConsent(macroId: string): Promise<void> {
    await this.documents.deleteDocument(macroId);
    this.state.setState((consents) => omit(consents, [macroId]), true);
  }
}
