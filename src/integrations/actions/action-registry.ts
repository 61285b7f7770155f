import type { ActionDefinition } from '../../engine/action-definition';
import { getConnectorId } from '../connector';
import { createConnectorActions } from './connector-actions';

/** The built-in actions, joined by those of the connectors once one is asked for or all are listed. */
export class LazyActionRegistry implements ReadonlyMap<string, ActionDefinition> {
  private readonly actions: Map<string, ActionDefinition>;
  private hasConnectorActions = false;

  constructor(builtInActions: ActionDefinition[]) {
    this.actions = new Map(builtInActions.map((action) => [action.type, action]));
  }

  get size(): number {
    return this.loadAllActions().size;
  }

  get(actionType: string): ActionDefinition | undefined {
    return (
      this.actions.get(actionType) ??
      (getConnectorId(actionType) ? this.loadAllActions().get(actionType) : undefined)
    );
  }

  has(actionType: string): boolean {
    return this.get(actionType) !== undefined;
  }

  set(actionType: string, action: ActionDefinition): void {
    this.actions.set(actionType, action);
  }

  keys(): MapIterator<string> {
    return this.loadAllActions().keys();
  }

  values(): MapIterator<ActionDefinition> {
    return this.loadAllActions().values();
  }

  entries(): MapIterator<[string, ActionDefinition]> {
    return this.loadAllActions().entries();
  }

  forEach(callback: Parameters<ReadonlyMap<string, ActionDefinition>['forEach']>[0]): void {
    this.loadAllActions().forEach(callback);
  }

  [Symbol.iterator](): MapIterator<[string, ActionDefinition]> {
    return this.entries();
  }

  private loadAllActions(): Map<string, ActionDefinition> {
    if (!this.hasConnectorActions) {
      createConnectorActions().forEach((action) => this.set(action.type, action));
      this.hasConnectorActions = true;
    }
    return this.actions;
  }
}
